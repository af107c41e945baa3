import {createStore} from 'zustand/vanilla';
import {applyChanges} from './records';

/** A table of one record, whose store holds the schema's defaults until it is written. */
export function createSettings({table, enqueue}) {
  const defaults = table.validate({});
  const store = createStore(() => defaults);
  table.store.subscribe(({items}) =>
    store.setState(items[0] ?? defaults, true),
  );

  return {
    store,
    update: changes =>
      enqueue(async () => {
        const [settings = defaults] = await table.read();
        await table.write([table.validate(applyChanges(settings, changes))]);
      }),
  };
}

import {nanoid} from 'nanoid/non-secure';
import {applyChanges, getRecord, omitRecord, replaceRecord} from './records';

/** A list of records with ids and no secrets. */
export function createCollection({table, enqueue}) {
  return {
    store: table.store,

    add: values =>
      enqueue(async () => {
        const items = await table.read();
        const record = table.validate(applyChanges({id: nanoid()}, values));
        await table.write([...omitRecord(items, record.id), record]);
        return record;
      }),

    update: (id, changes) =>
      enqueue(async () => {
        const items = await table.read();
        const record = table.validate(
          applyChanges(getRecord(items, id), {...changes, id}),
        );
        await table.write(replaceRecord(items, record));
        return record;
      }),

    remove: id =>
      enqueue(async () => table.write(omitRecord(await table.read(), id))),
  };
}

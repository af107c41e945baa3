import {nanoid} from 'nanoid/non-secure';
import CodedError from '../utils/CodedError';

/** Returns `record` with the defined values of `changes`. */
export function applyChanges(record, changes) {
  const definedEntries = Object.entries(changes).filter(
    ([, value]) => value !== undefined,
  );
  return {...record, ...Object.fromEntries(definedEntries)};
}

export function getRecord(items, id) {
  const record = items.find(item => item.id === id);
  if (!record) {
    throw new CodedError('recordNotFound', `no record has id ${id}`, {id});
  }
  return record;
}

export const replaceRecord = (items, record) =>
  items.map(item => (item.id === record.id ? record : item));

export const omitRecord = (items, id) => items.filter(item => item.id !== id);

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

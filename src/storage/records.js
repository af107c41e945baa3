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

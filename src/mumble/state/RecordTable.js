/** Immutable records by key. A record is replaced only when one of its fields differs. */
export default class RecordTable {
  constructor() {
    this.records = new Map();
    this.isChanged = false;
  }

  get(key) {
    return this.records.get(key);
  }

  set(key, record) {
    const previous = this.records.get(key);
    if (!previous || hasDifferentField(record, previous)) {
      this.records.set(key, record);
      this.isChanged = true;
    }
  }

  delete(key) {
    this.isChanged = this.records.delete(key) || this.isChanged;
  }

  /** Returns a copy of the records, or null if nothing has changed since the last copy. */
  takeSnapshot() {
    if (!this.isChanged) {
      return null;
    }
    this.isChanged = false;
    return new Map(this.records);
  }
}

function hasDifferentField(record, previous) {
  for (const name in record) {
    if (record[name] !== previous[name]) {
      return true;
    }
  }
  return false;
}

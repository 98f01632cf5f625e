const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

/** In-memory storage over `values`. Like Android's, it writes a value of any size but cannot read one over 2 MB. */
export function createFakeStorage(values = new Map()) {
  const storage = {
    values,
    /** Every completed operation, as `[operation, key]`. */
    operations: [],
    /** Replace to make chosen operations reject. `operation` is 'get', 'set', 'remove' or 'list'. */
    shouldFail: (_operation, _key) => false,
    /** The number of further operations that complete before the process counts as killed. */
    operationBudget: Infinity,
    getItem: (key) =>
      runOperation('get', key, () => {
        const value = values.get(key) ?? null;
        if (Buffer.byteLength(value ?? '') > ANDROID_READ_LIMIT_BYTES)
          throw new Error(`Value of ${key} exceeds 2 MB`);
        return value;
      }),
    // Native storage is UTF-8, which cannot hold half of a surrogate pair.
    setItem: (key, value) => runOperation('set', key, () => void values.set(key, value.toWellFormed())),
    removeItem: (key) => runOperation('remove', key, () => void values.delete(key)),
    getAllKeys: () => runOperation('list', '', () => [...values.keys()]),
  };

  async function runOperation(operation, key, perform) {
    await null;
    if (storage.operationBudget-- <= 0) return new Promise(() => {});
    if (storage.shouldFail(operation, key)) throw new Error(`Injected failure of ${operation} ${key}`);
    storage.operations.push([operation, key]);
    return perform();
  }

  return storage;
}

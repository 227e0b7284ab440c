const ANDROID_READ_LIMIT = 2 * 1024 * 1024;
const ANDROID_FULL = "database or disk is full (code 13 SQLITE_FULL)";

const sizeOf = (values) =>
  [...values].reduce((size, [key, value]) => size + key.length + value.length, 0);

/** The app's storage interface on a Map, with Android's read limit and faults on demand. */
export function memoryStorage(initial = {}) {
  const values = new Map(Object.entries(initial));
  const storage = {
    values,
    writes: [],
    writesLeft: Infinity,
    unreadableKey: null,
    capacity: Infinity,
    /** Leaves room for this many more characters. As in a browser, a value may always shrink. */
    fill(room = 0) {
      storage.capacity = sizeOf(values) + room;
    },
    keys: async () => [...values.keys()],
    dump: () => Object.fromEntries(values),
    async get(key) {
      const value = values.get(key) ?? null;
      if (key === storage.unreadableKey) throw new Error("Read failed");
      if (Buffer.byteLength(value ?? "") > ANDROID_READ_LIMIT) throw new Error("Row too big");
      return value;
    },
    async set(key, value) {
      if (storage.writesLeft <= 0) throw new Error("Write failed");
      const growth = value.length - (values.get(key)?.length ?? -key.length);
      if (growth > 0 && sizeOf(values) + growth > storage.capacity) throw new Error(ANDROID_FULL);
      storage.writesLeft -= 1;
      storage.writes.push({ key, bytes: Buffer.byteLength(value) });
      values.set(key, value);
    },
    async remove(key) {
      values.delete(key);
    },
  };
  return storage;
}

/** As set in app.config.ts. */
const ANDROID_CAPACITY_BYTES = 50 * 1024 * 1024;
const ANDROID_MAX_ENTRY_BYTES = 2 * 1024 * 1024;

const pendingReads = [];

function getByteCount(entries: Map<string, string>) {
  return [...entries].reduce((sum, [key, value]) => sum + key.length + Buffer.byteLength(value), 0);
}

/** AsyncStorage in memory, with Android's limits and its atomic multiSet. */
export const fakeAsyncStorage = {
  entries: new Map<string, string>(),
  capacityBytes: ANDROID_CAPACITY_BYTES,
  writtenKeys: [] as string[],

  resetStorage() {
    this.entries = new Map();
    this.capacityBytes = ANDROID_CAPACITY_BYTES;
    this.writtenKeys = [];
  },
  getUsedByteCount() {
    return getByteCount(this.entries);
  },
  findKeys(substring: string) {
    return [...this.entries.keys()].filter((key) => key.includes(substring));
  },

  async getAllKeys() {
    return [...this.entries.keys()];
  },
  async getItem(key: string) {
    const value = this.entries.get(key) ?? null;
    if (value && Buffer.byteLength(value) > ANDROID_MAX_ENTRY_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value;
  },
  /** The calls of one tick share one read, and its error. */
  multiGet(keys: string[]) {
    void Promise.resolve().then(() => this.flushGetRequests());
    return new Promise((resolve) => pendingReads.push({ keys, resolve }));
  },
  flushGetRequests() {
    const reads = pendingReads.splice(0);
    const readEntry = async (key) => [key, await this.getItem(key)];
    const batch = Promise.all(reads.map(({ keys }) => Promise.all(keys.map(readEntry))));
    reads.forEach(({ resolve }, index) => resolve(batch.then((results) => results[index])));
  },
  async multiSet(pairs: [string, string][]) {
    const entries = new Map([...this.entries, ...pairs]);
    if (getByteCount(entries) > this.capacityBytes) throw new Error("database or disk is full");
    this.entries = entries;
    this.writtenKeys.push(...pairs.map(([key]) => key));
  },
  async setItem(key: string, value: string) {
    await this.multiSet([[key, value]]);
  },
  async multiRemove(keys: string[]) {
    for (const key of keys) this.entries.delete(key);
  },
  async removeItem(key: string) {
    this.entries.delete(key);
  },
};

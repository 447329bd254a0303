import { NetworkError } from "../../mobile/src/api/api-error";
import { createApiClient } from "../../mobile/src/api/client";
import { loadStoreReplica } from "../../mobile/src/sync/replica/store-replica";

/** Runs the app's replica and API client without React Native, with faults on demand. */
export async function startDevice(user) {
  const entries = new Map<string, string>();
  let controller = new AbortController();

  /** Keys change one by one, as on iOS. The process ends when `remainingWriteCount` is used up. */
  function changeKeys(items, changeKey) {
    for (const item of items) {
      if (device.remainingWriteCount-- <= 0) return controller.abort();
      changeKey(item);
    }
  }

  const keyValueStorage = {
    listKeys: async (prefix) => [...entries.keys()].filter((key) => key.startsWith(prefix)),
    readValues: async (keys) => keys.map((key) => entries.get(key) ?? null),
    writeEntries: async (pairs) => changeKeys(pairs, (pair) => entries.set(...pair)),
    deleteKeys: async (keys) => changeKeys(keys, (key) => entries.delete(key)),
  };

  const device = {
    replica: undefined,
    isOffline: false,
    remainingWriteCount: Infinity,
    /** Each runs between the server's handling of one request and the delivery of its response. */
    responseHooks: [],
    stopApp: () => controller.abort(),
    async restartApp() {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      const apiClient = createApiClient({ token: user.token, signal });
      async function sendRequest(request) {
        if (device.isOffline) throw new NetworkError(`${request.path} was sent offline`);
        const response = await apiClient.sendRequest(request);
        await device.responseHooks.shift()?.();
        return response;
      }
      device.remainingWriteCount = Infinity;
      device.replica = await loadStoreReplica({
        userId: user.id,
        apiClient: { sendRequest },
        keyValueStorage,
        signal,
      });
    },
    /** Runs one round, including its detail pages. */
    async runRound() {
      const { synchronize, state } = device.replica;
      await synchronize();
      const isFinished = ({ error, missingDetailIds }) => error || missingDetailIds.size === 0;
      if (isFinished(state.getState()) || controller.signal.aborted) return;
      await new Promise((resolve) => {
        state.subscribe((nextState) => isFinished(nextState) && resolve(nextState));
        controller.signal.addEventListener("abort", resolve);
      });
    },
  };
  await device.restartApp();
  return device;
}

import type { Adapter, AdapterPayload } from "oidc-provider";

/** Stores one oidc-provider model until the process ends. The provider itself checks expiry. */
export function createMemoryAdapter(): Adapter {
  const payloadById = new Map<string, AdapterPayload>();

  function findPayload(
    key: "uid" | "userCode",
    value: string,
  ): Promise<AdapterPayload | undefined> {
    return Promise.resolve([...payloadById.values()].find((payload) => payload[key] === value));
  }

  return {
    find: (id) => Promise.resolve(payloadById.get(id)),
    findByUid: (uid) => findPayload("uid", uid),
    findByUserCode: (userCode) => findPayload("userCode", userCode),
    upsert(id, payload) {
      payloadById.set(id, payload);
      return Promise.resolve();
    },
    consume(id) {
      const payload = payloadById.get(id);
      if (payload) payload.consumed = Math.floor(Date.now() / 1000);
      return Promise.resolve();
    },
    destroy(id) {
      payloadById.delete(id);
      return Promise.resolve();
    },
    revokeByGrantId(grantId) {
      for (const [id, payload] of payloadById) {
        if (payload.grantId === grantId) payloadById.delete(id);
      }
      return Promise.resolve();
    },
  };
}

import {
  computeSyncDigests,
  getSyncBucketIndex,
  markUpdatesSeenRequestSchema,
  storeDetailBatchRequestSchema,
  storeSummaryBatchRequestSchema,
  storeSummarySchema,
  storeSyncRequestSchema,
} from "@awning/contract";

export function addSyncRoutes(server) {
  const listOwnStores = (user) =>
    [...server.stores.values()].filter((store) => store.ownerId === user.id);
  const listRequestedStores = (user, { ids }) =>
    listOwnStores(user).filter((store) => ids.includes(store.id));

  server.addRoute("POST /stores/sync", ({ user, body }) => {
    const { digests } = storeSyncRequestSchema.parse(body);
    const entries = listOwnStores(user).map(({ id, syncVersion }) => ({ id, syncVersion }));
    const buckets = computeSyncDigests(entries).flatMap((digest, index) =>
      digest === digests[index]
        ? []
        : { index, stores: entries.filter(({ id }) => getSyncBucketIndex(id) === index) },
    );
    return { buckets };
  });
  server.addRoute("POST /stores/summaries", ({ user, body }) => ({
    items: listRequestedStores(user, storeSummaryBatchRequestSchema.parse(body)).map((store) =>
      storeSummarySchema.parse(store),
    ),
  }));
  server.addRoute("POST /stores/details", ({ user, body }) => ({
    items: listRequestedStores(user, storeDetailBatchRequestSchema.parse(body)),
  }));
  server.addRoute("POST /store-updates/seen", ({ user, body }) => {
    const { ids } = markUpdatesSeenRequestSchema.parse(body);
    for (const store of listOwnStores(user)) {
      if (ids.includes(store.unseenUpdate?.id)) server.markUpdateSeen(store.id);
    }
  });
}

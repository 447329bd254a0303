import { fakeNetInfo, isNetworkConnected } from "../fake-device";
import { addAccountRoutes } from "./account-routes";
import { createHttpServer, HttpError } from "./http";
import { createRecords } from "./records";
import { addReviewRoutes } from "./review-routes";
import { createSocketEmitter } from "./socket-emitter";
import { addStoreRoutes } from "./store-routes";
import { addSyncRoutes } from "./sync-routes";

export { HttpError } from "./http";
export { createStoreFields } from "./records";
export { createPage } from "./store-routes";

/** Creates an empty server, and directs the app's requests and sockets to it. */
export function createFakeServer() {
  let isServerReachable = true;

  const connectionOptions = {
    isReachable: () => isServerReachable && isNetworkConnected(),
    getLatencyMs: () => server.latencyMs,
    getTimeMs: () => Date.now() + server.clockOffsetMs,
    authenticateToken(token: string) {
      const user = records.users.get(records.userIdByToken.get(token));
      if (!user) throw new HttpError("SESSION_EXPIRED");
      if (!user.active) throw new HttpError("ACCOUNT_DEACTIVATED");
      return user;
    },
  };
  const records = createRecords((...event) => {
    if (server.isEmittingEvents) server.emitEvent(...event);
  });
  const server = {
    ...records,
    ...createHttpServer(connectionOptions),
    ...createSocketEmitter(connectionOptions),
    config: {
      timeZone: "Asia/Shanghai",
      categories: ["Café", "Grocery", "Restaurant"],
      districts: ["Harbour", "Old Town", "Riverside"],
    },
    errorReports: [],
    /** The time between handling a request and responding to it. */
    latencyMs: 0,
    /** Added to the phone's time in the `Date` header. */
    clockOffsetMs: 0,
    /** While false, changes to records emit no socket event. */
    isEmittingEvents: true,
    /** False: the phone has a network, but the server does not respond. */
    setReachable(isReachable: boolean) {
      isServerReachable = isReachable;
      if (!isReachable) server.disconnectSockets("transport close");
    },
    expireSessions() {
      records.userIdByToken.clear();
      server.disconnectSockets();
    },
  };

  fakeNetInfo.addEventListener(({ isConnected }) => {
    if (!isConnected) server.disconnectSockets("transport close");
  });
  addAccountRoutes(server);
  addStoreRoutes(server);
  addSyncRoutes(server);
  addReviewRoutes(server);
  return server;
}

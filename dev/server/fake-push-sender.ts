import type { Namespace } from "socket.io";
import type { PushSender } from "../../server/src/realtime/push-sender";
import type { AwningServer } from "../../server/src/server";
import pushProtocol from "../push-protocol.json" with { type: "json" };

interface FakePushSender extends PushSender {
  /** Lets the app's fake gateway connect, on a socket.io namespace of the server's own port. */
  acceptDevices(server: AwningServer): void;
}

/** Returns a sender that delivers to the connected devices and drops every other message. */
export function createFakePushSender(): FakePushSender {
  let namespace: Namespace | undefined;
  return {
    acceptDevices({ io }) {
      namespace = io.of(pushProtocol.namespace);
      namespace.on("connection", (socket) => {
        const deviceToken: unknown = socket.handshake.auth.deviceToken;
        if (typeof deviceToken === "string") void socket.join(deviceToken);
      });
    },
    sendMessages(deliveries) {
      for (const { deviceToken, message } of deliveries) {
        namespace?.to(deviceToken).emit(pushProtocol.eventName, message);
      }
      return Promise.resolve();
    },
  };
}

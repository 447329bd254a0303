import type { PushGateway } from "@awning/mobile/src/adapters/push-gateway";
import { getApiUrl } from "@awning/mobile/src/api/api-url";
import { createId } from "@awning/mobile/src/lib/create-id";
import { io } from "socket.io-client";
import pushProtocol from "../push-protocol.json";
import { createFakePushGateway } from "./fake-push-gateway";

/** Returns a fake gateway that receives the messages of the dev server's fake `PushSender`. */
export function connectFakePushGateway(): PushGateway {
  const deviceToken = createId();
  const socket = io(getApiUrl(pushProtocol.namespace), {
    auth: { deviceToken },
    transports: ["websocket"],
  });
  // The sender drops a message for a disconnected device, so the token is issued after connecting.
  const gateway = createFakePushGateway(
    new Promise((resolve) => socket.once("connect", () => resolve(deviceToken))),
  );
  socket.on(pushProtocol.eventName, gateway.emitMessage);
  return gateway;
}

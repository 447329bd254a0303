import { EventEmitter } from "node:events";
import { io } from "socket.io-client";

/** A fake socket.io server. Handshakes and events arrive on a later tick of the fake clock. */
export function createSocketEmitter({ authenticateToken, isReachable }) {
  const userBySocket = new Map();
  let handshakeDelayMs = 0;
  let isBlocked = false;

  function closeSocket(socket, reason: string) {
    clearTimeout(socket.handshakeTimer);
    socket.connected = false;
    if (userBySocket.delete(socket)) socket.emit("disconnect", reason);
  }

  function completeHandshake(socket, token: string) {
    if (isBlocked || !isReachable())
      return socket.emit("connect_error", new Error("websocket error"));
    try {
      userBySocket.set(socket, authenticateToken(token));
    } catch (error) {
      return socket.emit("connect_error", Object.assign(error, { data: { code: error.code } }));
    }
    socket.connected = true;
    socket.emit("connect");
  }

  jest.mocked(io).mockImplementation((_, { auth }) => {
    const socket = Object.assign(new EventEmitter(), {
      connect() {
        socket.handshakeTimer = setTimeout(
          () => completeHandshake(socket, auth.token),
          handshakeDelayMs,
        );
      },
      disconnect: () => closeSocket(socket, "io client disconnect"),
    });
    socket.connect();
    return socket;
  });

  return {
    getSocketCount: () => userBySocket.size,
    /** Sends an event to every connected user, or to those that `isRecipient` accepts. */
    emitEvent(eventName: string, payload = {}, isRecipient = undefined) {
      for (const [socket, user] of userBySocket) {
        if (isRecipient && !isRecipient(user)) continue;
        setTimeout(() => userBySocket.has(socket) && socket.emit(eventName, payload));
      }
    },
    /** Refuses later handshakes while HTTP works, as some proxies do. */
    blockSockets() {
      isBlocked = true;
    },
    delayHandshakes(delayMs: number) {
      handshakeDelayMs = delayMs;
    },
    disconnectSockets(reason = "io server disconnect") {
      for (const socket of [...userBySocket.keys()]) closeSocket(socket, reason);
    },
  };
}

import { EventEmitter } from "node:events";

const emitter = new EventEmitter().setMaxListeners(0);
let isConnected = true;

export const fakeNetInfo = {
  configure() {},
  addEventListener(listener) {
    emitter.on("network", listener);
    listener({ isConnected });
    return () => emitter.off("network", listener);
  },
};

export function addAppStateListener(eventName, listener) {
  emitter.on(eventName, listener);
  return { remove: () => emitter.off(eventName, listener) };
}

export function isNetworkConnected() {
  return isConnected;
}

/** Airplane mode: NetInfo reports it, requests fail and sockets close. */
export function setNetworkConnected(value: boolean) {
  isConnected = value;
  emitter.emit("network", { isConnected });
}

export function setAppState(appState: "active" | "background") {
  emitter.emit("change", appState);
}

export function resetDevice() {
  emitter.removeAllListeners();
  isConnected = true;
}

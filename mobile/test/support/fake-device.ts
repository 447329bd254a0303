import { EventEmitter } from "node:events";
import { AppState } from "react-native";

const emitter = new EventEmitter().setMaxListeners(0);
let isConnected = true;
let isMetered = false;

function getNetworkState() {
  return { isConnected, details: isConnected ? { isConnectionExpensive: isMetered } : null };
}

export const fakeNetInfo = {
  configure() {},
  addEventListener(listener) {
    emitter.on("network", listener);
    listener(getNetworkState());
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
  emitter.emit("network", getNetworkState());
}

export function setNetworkMetered(value: boolean) {
  isMetered = value;
  emitter.emit("network", getNetworkState());
}

export function setAppState(appState: "active" | "background") {
  AppState.currentState = appState;
  emitter.emit("change", appState);
}

export function resetDevice() {
  emitter.removeAllListeners();
  AppState.currentState = "active";
  isConnected = true;
  isMetered = false;
}

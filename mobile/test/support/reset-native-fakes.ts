import { errorReportState } from "../../src/lib/error-reporting";
import { clockOffsetState } from "../../src/lib/server-clock";
import { useReturnLink } from "../../src/state/return-link";
import { fakeAsyncStorage } from "./fake-async-storage";
import { resetDevice } from "./fake-device";
import { resetNotifications } from "./fake-notifications";
import { resetImagePicker } from "./fake-photos";
import { keychain } from "./fake-secure-store";

/** Clears the module state that a new process would not have. */
export function resetProcessState() {
  for (const state of [errorReportState, clockOffsetState, useReturnLink])
    state.setState(state.getInitialState(), true);
}

export function resetNativeFakes() {
  resetProcessState();
  fakeAsyncStorage.resetStorage();
  keychain.clear();
  resetDevice();
  resetImagePicker();
  resetNotifications();
}

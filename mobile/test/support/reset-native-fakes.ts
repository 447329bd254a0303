import { errorReportState } from "../../src/lib/error-reporting";
import { clockOffsetState } from "../../src/lib/server-clock";
import { fakeAsyncStorage } from "./fake-async-storage";
import { resetDevice } from "./fake-device";
import { resetNotifications } from "./fake-notifications";
import { resetImagePicker } from "./fake-photos";

/** Clears the module state that a new process would not have. */
export function resetProcessState() {
  for (const state of [errorReportState, clockOffsetState])
    state.setState(state.getInitialState(), true);
}

export function resetNativeFakes() {
  resetProcessState();
  fakeAsyncStorage.resetStorage();
  resetDevice();
  resetImagePicker();
  resetNotifications();
}

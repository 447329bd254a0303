import { fakeAsyncStorage } from "./fake-async-storage";
import { resetDevice } from "./fake-device";
import { resetNotifications } from "./fake-notifications";
import { resetImagePicker } from "./fake-photos";

export function resetNativeFakes() {
  fakeAsyncStorage.resetStorage();
  resetDevice();
  resetImagePicker();
  resetNotifications();
}

import { fakeAsyncStorage } from "./fake-async-storage";
import { resetDevice } from "./fake-device";
import { resetNotifications } from "./fake-notifications";
import { resetImagePicker } from "./fake-photos";

export function resetPhone() {
  fakeAsyncStorage.resetStorage();
  resetDevice();
  resetImagePicker();
  resetNotifications();
}

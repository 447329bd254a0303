import { fakeAsyncStorage } from "./fake-async-storage";
import { resetDevice } from "./fake-device";
import { resetImagePicker } from "./fake-photos";

export function resetPhone() {
  fakeAsyncStorage.resetStorage();
  resetDevice();
  resetImagePicker();
}

import { randomUUID } from "node:crypto";

const sizeByUri = new Map<string, { width: number; height: number }>();

/** Returns a picker asset. `width` and `height` are its upright size. */
export function createPickedPhoto({ width = 4000, height = 3000, fileSize = 3_000_000 } = {}) {
  const uri = `file:///cache/${randomUUID()}.heic`;
  sizeByUri.set(uri, { width, height });
  return { uri, fileSize };
}

export const fakeImagePicker = {
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
};

/** Sets the result of the camera and the library. Null is a cancellation. */
export function setPickedPhotos(assets) {
  fakeImagePicker.launchCameraAsync.mockResolvedValue({ canceled: !assets, assets });
  fakeImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: !assets, assets });
}

export function setPhotoPermission(granted: boolean) {
  fakeImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  fakeImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted });
}

export function resetImagePicker() {
  for (const mock of Object.values(fakeImagePicker)) mock.mockReset();
  fakeImagePicker.getPendingResultAsync.mockResolvedValue(null);
  setPickedPhotos(null);
  setPhotoPermission(true);
}

/** The URI of a saved image ends with its size and format, such as "1600x1200.jpeg". */
function createManipulatorContext(uri: string) {
  let size = sizeByUri.get(uri);
  return {
    resize({ width, height }) {
      size = { width, height };
    },
    async renderAsync() {
      if (!size) throw new Error(`Cannot decode uri ${uri}`);
      const { width, height } = size;
      const saveAsync = async ({ format }) => ({ uri: `${uri}/${width}x${height}.${format}` });
      return { width, height, saveAsync, release() {} };
    },
    release() {},
  };
}

export const fakeImageManipulator = {
  ImageManipulator: { manipulate: createManipulatorContext },
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
};

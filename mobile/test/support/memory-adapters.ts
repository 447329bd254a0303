import { DeviceDocumentView } from "../../src/adapters/DeviceDocumentView";
import { createDeviceKeyValueStorage } from "../../src/adapters/key-value-storage";
import { createSystemNotificationPresenter } from "../../src/adapters/notification-presenter";
import { addDeviceErrorListener } from "../../src/adapters/uncaught-errors";

/** Passing the same adapters to a second `renderApp` simulates a restart on the same phone. */
export function createMemoryAdapters() {
  let serializedTokens: string | null = null;
  const sourceUriByFileName = new Map<string, string>();
  return {
    DocumentView: DeviceDocumentView,
    notificationPresenter: createSystemNotificationPresenter(),
    keyValueStorage: createDeviceKeyValueStorage(),
    addUncaughtErrorListener: addDeviceErrorListener,
    prefetchImage: jest.fn(async () => true),
    tokenStorage: {
      readTokens: async () => serializedTokens,
      async writeTokens(value: string) {
        serializedTokens = value;
      },
    },
    photoStorage: {
      async saveFile(fileName: string, sourceUri: string) {
        sourceUriByFileName.set(fileName, sourceUri);
      },
      async copyFile(sourceName: string, fileName: string) {
        if (sourceUriByFileName.has(sourceName))
          sourceUriByFileName.set(fileName, sourceUriByFileName.get(sourceName));
      },
      getFileUri: async (fileName: string) => sourceUriByFileName.get(fileName) ?? null,
      getUploadPart: async (fileName: string) => sourceUriByFileName.get(fileName) ?? null,
      async deleteFile(fileName: string) {
        sourceUriByFileName.delete(fileName);
      },
      async deleteTemporaryFile() {},
      listFileNames: async () => [...sourceUriByFileName.keys()],
    },
  };
}

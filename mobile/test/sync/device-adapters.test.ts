import { File, Paths } from "expo-file-system";
import { createFilePhotoStorage } from "../../src/adapters/photo-storage";
import { createSecureTokenStorage } from "../../src/adapters/token-storage";
import { fakeAsyncStorage } from "../support/fake-async-storage";

function createFile(directory, fileName) {
  const file = new File(directory, fileName);
  file.write(fileName);
  return file;
}

describe("token storage", () => {
  it("keeps the tokens across a restart, but not across a reinstallation", async () => {
    await createSecureTokenStorage().writeTokens("tokens");
    expect(await createSecureTokenStorage().readTokens()).toBe("tokens");

    fakeAsyncStorage.resetStorage();

    expect(await createSecureTokenStorage().readTokens()).toBeNull();
  });
});

describe("photo storage", () => {
  it("moves a photo from the cache directory to the document directory", async () => {
    const source = createFile(Paths.cache, "compressed.jpg");
    expect(await createFilePhotoStorage().listFileNames()).toEqual([]);
    await createFilePhotoStorage().saveFile("photo.jpg", source.uri);

    const photoStorage = createFilePhotoStorage();
    const expectedFile = new File(Paths.document, "draft-photos", "photo.jpg");
    expect(source.exists).toBe(false);
    expect(await expectedFile.text()).toBe("compressed.jpg");
    expect(await photoStorage.listFileNames()).toEqual(["photo.jpg"]);
    expect(await photoStorage.getFileUri("photo.jpg")).toBe(expectedFile.uri);
    expect(await photoStorage.getUploadPart("photo.jpg")).toEqual({
      uri: expectedFile.uri,
      name: "photo.jpg",
      type: "image/jpeg",
    });

    await photoStorage.copyFile("photo.jpg", "copy.jpg");
    await photoStorage.copyFile("missing.jpg", "absent.jpg");
    await photoStorage.deleteFile("photo.jpg");
    expect(await photoStorage.listFileNames()).toEqual(["copy.jpg"]);
  });

  it("reports a missing file as null, and accepts its deletion", async () => {
    const photoStorage = createFilePhotoStorage();

    expect(await photoStorage.getFileUri("missing.jpg")).toBeNull();
    expect(await photoStorage.getUploadPart("missing.jpg")).toBeNull();
    await expect(photoStorage.deleteFile("missing.jpg")).resolves.toBeUndefined();
  });

  it("deletes a temporary file only inside the cache directory", async () => {
    const files = [Paths.cache, Paths.document].map((path) => createFile(path, "original.jpg"));

    for (const { uri } of files) await createFilePhotoStorage().deleteTemporaryFile(uri);

    expect(files.map((file) => file.exists)).toEqual([false, true]);
  });
});

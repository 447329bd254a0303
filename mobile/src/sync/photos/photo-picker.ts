import * as ImagePicker from "expo-image-picker";

export type PhotoSource = "camera" | "library";
export type PickedPhoto = Pick<ImagePicker.ImagePickerAsset, "uri" | "fileSize" | "mimeType">;

/** At full quality, a high-resolution camera exceeds MAX_PHOTO_BYTES. */
const CAMERA_QUALITY = 0.8;

export async function requestPhotoPermission(source: PhotoSource): Promise<boolean> {
  const permission = await (source === "camera"
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  return permission.granted;
}

/** Resolves to no photos if the user cancels. Some pickers ignore `selectionLimit`. */
export async function pickPhotos(
  source: PhotoSource,
  selectionLimit: number,
): Promise<PickedPhoto[]> {
  const result = await (source === "camera"
    ? ImagePicker.launchCameraAsync({ mediaTypes: "images", quality: CAMERA_QUALITY })
    : ImagePicker.launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
      }));
  return result.assets ?? [];
}

/** Resolves to the photos that were picked while Android had terminated the app. */
export async function getPendingPhotos(): Promise<PickedPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? (result.assets ?? []) : [];
}

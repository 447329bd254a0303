import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

export type PhotoSource = "camera" | "library";
export type PickedPhoto = Pick<ImagePicker.ImagePickerAsset, "uri" | "fileSize" | "mimeType">;

/**
 * At full quality, an iPhone's camera can exceed MAX_PHOTO_BYTES. Android reports the original's
 * size at any quality, and a lower one would only decode and encode the full-size photo once more.
 */
const CAMERA_QUALITY = Platform.OS === "ios" ? 0.8 : 1;

/** Android 9 and earlier also ask for storage access, when `pickPhotos` opens the camera. */
export function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && "code" in error && error.code === "ERR_USER_REJECTED_PERMISSIONS"
  );
}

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

import * as ImagePicker from "expo-image-picker";

export type PhotoSource = "camera" | "library";

export interface PickedPhoto extends Pick<
  ImagePicker.ImagePickerAsset,
  "uri" | "fileSize" | "mimeType"
> {
  /** Unknown for a photo that was recovered after a restart. */
  source?: PhotoSource;
}

/** Android's and iOS's. Android 9 and earlier also ask for storage access to open the camera. */
const PERMISSION_ERROR_CODES: unknown[] = [
  "ERR_USER_REJECTED_PERMISSIONS",
  "ERR_MISSING_CAMERA_PERMISSION",
];

export function isPermissionError(error: unknown): boolean {
  return error instanceof Error && "code" in error && PERMISSION_ERROR_CODES.includes(error.code);
}

/** The library needs no permission: the system's picker runs outside the app. */
export async function requestPhotoPermission(source: PhotoSource): Promise<boolean> {
  return source === "library" || (await ImagePicker.requestCameraPermissionsAsync()).granted;
}

/** Resolves to no photos if the user cancels. Some pickers ignore `selectionLimit`. */
export async function pickPhotos(
  source: PhotoSource,
  selectionLimit: number,
): Promise<PickedPhoto[]> {
  const result = await (source === "camera"
    ? ImagePicker.launchCameraAsync({ mediaTypes: "images" })
    : ImagePicker.launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
      }));
  return (result.assets ?? []).map((asset) => ({ ...asset, source }));
}

/** The picker keeps its result in memory: it survives the end of the activity, not of the process. */
export async function getPendingPhotos(): Promise<PickedPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? (result.assets ?? []) : [];
}

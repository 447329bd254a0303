import { buildPhotoPath, photoSchema } from "@awning/contract";
import { noContentSchema, type ApiClient } from "./client";

interface PhotoUpload {
  photoId: string;
  file: Blob;
  /** The photo whose position the new one takes. */
  replacedPhotoId: string | null;
}

export async function uploadPhoto(
  apiClient: ApiClient,
  storeId: string,
  { photoId, file, replacedPhotoId }: PhotoUpload,
): Promise<void> {
  const body = new FormData();
  body.append("id", photoId);
  body.append("file", file);
  const path = `/stores/${storeId}/photos`;
  await apiClient.sendRequest({
    method: "POST",
    path,
    params: { replaces: replacedPhotoId },
    body,
    schema: photoSchema,
    isLargeTransfer: true,
  });
}

export function deletePhoto(apiClient: ApiClient, storeId: string, photoId: string): Promise<void> {
  const path = buildPhotoPath(storeId, photoId);
  return apiClient.sendRequest({ method: "DELETE", path, schema: noContentSchema });
}

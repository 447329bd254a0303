import { recordAuditEntry } from "../audit/entries";
import type { AdministratorContext } from "../audit/transaction";
import { convertImage } from "../file-storage/images";
import { publishUserChange } from "./events";
import { lockUser } from "./user-operations";

const AVATAR_DIMENSION = 400;

export function convertAvatar(source: Uint8Array): Promise<Uint8Array> {
  return convertImage(source, AVATAR_DIMENSION);
}

/** `image` is a result of `convertAvatar`, or null to remove the avatar. */
export async function setUserAvatar(
  context: AdministratorContext,
  userId: string,
  image: Uint8Array | null,
): Promise<void> {
  const { fileStorage } = context.services;
  const user = await lockUser(context.transaction, userId);
  const previousFileId = user.avatarFileId;
  await context.transaction
    .updateTable("users")
    .set({ avatar_file_id: image && (await fileStorage.writeFile(image)) })
    .where("id", "=", userId)
    .execute();
  if (previousFileId) context.runAfterCommit(() => fileStorage.deleteFiles([previousFileId]));
  publishUserChange(context, userId, user.teamId);
  await recordAuditEntry(context, {
    action: "user.updated",
    subject: user,
    oldValues: { Photo: previousFileId && "Previous photo" },
    newValues: { Photo: image && "New photo" },
  });
}

import { buildPhotoPath } from "@awning/contract";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import type { LocalDraft } from "../../sync/drafts/draft-schemas";
import { Avatar } from "../ui/Avatar";
import { ListRow } from "../ui/ListRow";
import { StatusChip } from "../ui/StatusChip";

/** A form on which the user has not pressed Save. A press resumes it. */
export const LocalDraftRow = memo(function LocalDraftRow({
  draft,
}: {
  draft: LocalDraft;
}): ReactElement {
  const { storeId, base, values } = draft;
  const [photoId] = draft.addedPhotoIds;
  const name = values.name.trim() || (base?.fields.name ?? "Unnamed store");
  const imagePath = photoId ? buildPhotoPath(storeId, photoId) : null;
  return (
    <ListRow
      title={name}
      subtitle={values.district || "No district yet"}
      note={base ? "Tap to continue editing" : "Tap to continue"}
      leading={<Avatar id={storeId} name={name} imagePath={imagePath} />}
      chips={<StatusChip label="Unfinished" />}
      onPress={() =>
        router.navigate(base ? `/stores/${storeId}/edit` : `/stores/new?draftId=${storeId}`)
      }
    />
  );
});

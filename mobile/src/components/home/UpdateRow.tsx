import { getDisplayStatus, type StoreSummary, type StoreUpdate } from "@awning/contract";
import { memo, type ReactElement } from "react";
import { formatDateTime } from "../../lib/format-date";
import { formatCount, joinDetails } from "../../lib/format-text";
import { SHORT_FIELD_LABELS } from "../../lib/stores/field-labels";
import { ApplicationStatusChip, StatusChip, StoreStatusChip } from "../ui/StatusChip";
import { HomeStoreRow } from "./HomeStoreRow";

/** Returns "Address, 1 photo", or the empty string if the approver flagged nothing. */
function describeFlags({ flaggedFields, flaggedPhotoCount }: StoreUpdate): string {
  const labels = flaggedFields.map((fieldName) => SHORT_FIELD_LABELS[fieldName]);
  if (flaggedPhotoCount > 0) labels.push(formatCount(flaggedPhotoCount, "photo"));
  return labels.join(", ");
}

function renderChip(store: StoreSummary, { kind }: StoreUpdate): ReactElement {
  if (kind === "transfer") return <StatusChip label="Now yours" variant="brand" />;
  if (kind === "storeStatus") return <StoreStatusChip status={store.status} />;
  return <ApplicationStatusChip status={getDisplayStatus(store)} />;
}

/** Describes the store's unseen update. Flagged items replace the actor and the reason. */
export const UpdateRow = memo(function UpdateRow({
  store,
  nowMs,
}: {
  store: StoreSummary;
  nowMs: number;
}): ReactElement | null {
  const update = store.unseenUpdate;
  if (!update) return null;
  const flagsText = describeFlags(update);
  return (
    <HomeStoreRow
      store={store}
      subtitle={joinDetails(flagsText || update.actorName, formatDateTime(update.at, nowMs))}
      isReasonShown={!flagsText && update.kind !== "transfer"}
      chip={renderChip(store, update)}
    />
  );
});

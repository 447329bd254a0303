import type { LocalDraftV1, QueuedDraftV1 } from "./version-1";
import { UNKNOWN_VERSION, type LocalDraftV2, type QueuedDraftV2 } from "./version-2";

type FieldValues = LocalDraftV2["baseFields"];

const PHOTO_LIMIT_V1 = 9;

/** A field that `sentFields` changed counts also if the user has restored its base value since. */
function getFieldChanges(
  baseFields: FieldValues,
  fields: FieldValues,
  sentFields = fields,
): QueuedDraftV2["fieldChanges"] {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([name, value]) =>
        [value, sentFields[name]].some((other) => (other ?? "") !== (baseFields[name] ?? "")),
      )
      .map(([name, value]) => {
        const emptyValue = name === "licenceNo" ? null : "";
        return [name, { baseValue: baseFields[name] ?? emptyValue, value }];
      }),
  );
}

function upgradeRequest(request: QueuedDraftV1["sentRequest"]): QueuedDraftV2["sentRequest"] {
  if (request?.kind === "addPhoto") return { ...request, replacedPhotoId: null };
  return request?.kind === "deleteStore" ? { ...request, syncVersion: UNKNOWN_VERSION } : request;
}

export function upgradeQueuedDraft(draft: QueuedDraftV1): QueuedDraftV2 {
  const { storeId, savedAt, base, fields, sentRequest, failure } = draft;
  const baseFields = base?.fields ?? {};
  const sentFields = sentRequest && "fields" in sentRequest ? sentRequest.fields : fields;
  const knownFields = [fields, sentFields, baseFields];
  return {
    formatVersion: 2,
    storeId,
    savedAt,
    // A base of version 1 may pair a server's revision with values that were only queued.
    base: base && { revision: UNKNOWN_VERSION, fields: (failure?.serverVersion ?? base).fields },
    fieldChanges: getFieldChanges(baseFields, fields, sentFields),
    photoChanges: draft.photoChanges.map((change) => ({ ...change, replacedPhotoId: null })),
    deletion: draft.isDeleted
      ? { syncVersion: UNKNOWN_VERSION, knownFields, knownIds: null }
      : null,
    // A replayed edit would be later than `savedAt`, and so stop the deletion.
    sentRequest: draft.isDeleted && base ? null : upgradeRequest(sentRequest),
    failure: failure && { code: failure.code, syncVersion: null },
  };
}

export function upgradeLocalDraft(draft: LocalDraftV1): LocalDraftV2 {
  const { storeId, savedAt, base, values, addedPhotoIds, removedPhotoIds } = draft;
  const baseFields = base?.fields ?? {};
  const change = { replacedPhotoId: null, isAcknowledged: false, failureCode: null };
  return {
    formatVersion: 2,
    storeId,
    savedAt,
    isNewStore: base === null,
    baseFields,
    fieldChanges: getFieldChanges(baseFields, values),
    photoChanges: [
      ...removedPhotoIds.map((photoId) => ({ ...change, kind: "removePhoto" as const, photoId })),
      ...addedPhotoIds.map((photoId) => ({ ...change, kind: "addPhoto" as const, photoId })),
    ],
    pickerRequest: draft.isPickerOpen
      ? { maxCount: PHOTO_LIMIT_V1 - addedPhotoIds.length, replacedPhotoId: null }
      : null,
  };
}

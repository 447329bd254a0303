import { type ReactElement, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useAnnouncement } from "../../hooks/ui/useAnnouncement";
import { useOwnStores } from "../../hooks/store-list/useOwnStores";
import type { StoreForm } from "../../hooks/store-form/useStoreForm";
import {
  type IdentifyingFieldName,
  indexStoreNames,
  normalizeIdentifier,
} from "../../lib/stores/duplicates";
import { formatCount } from "../../lib/format-text";
import { InlineNotice } from "../ui/InlineNotice";

const FIELD_NOUNS: Record<IdentifyingFieldName, string> = {
  contactPhone: "phone number",
  licenceNo: "licence number",
};

interface DuplicateWarningProps {
  storeId: string;
  form: StoreForm;
  name: IdentifyingFieldName;
}

/** Names the user's other stores that have the field's value. It does not block Save. */
export function DuplicateWarning({
  storeId,
  form,
  name,
}: DuplicateWarningProps): ReactElement | null {
  const { stores } = useOwnStores();
  const value = useWatch({ control: form.control, name });
  const namesByIdentifier = useMemo(
    () =>
      indexStoreNames(
        stores.filter(({ id }) => id !== storeId),
        name,
      ),
    [stores, storeId, name],
  );
  const [storeName, ...otherNames] = namesByIdentifier.get(normalizeIdentifier(value)) ?? [];
  const othersClause =
    otherNames.length > 0 ? ` and ${formatCount(otherNames.length, "other store")}` : "";
  const message =
    storeName && `Same ${FIELD_NOUNS[name]} as ${storeName}${othersClause}. You can still save.`;
  useAnnouncement(message);
  return message ? <InlineNotice variant="warning" icon="copy" message={message} /> : null;
}

import type { ReactElement, ReactNode } from "react";
import { useStoreBatch } from "../../hooks/submission/useStoreBatch";
import {
  isReadyToSubmit,
  listUnsubmittedStores,
} from "../../hooks/submission/useSubmissionCandidates";
import { useIsOnline } from "../../hooks/useIsOnline";
import { formatCount } from "../../lib/format-text";
import type { StoreListItem } from "../../sync/drafts/store-view";
import type { SectionAction } from "../ui/SectionHeading";
import { SubmitStoresSheet } from "./SubmitStoresSheet";

interface SubmitStoresActionProps {
  stores: readonly StoreListItem[];
  onRunEnd?: () => void;
  /** Renders the button. `action` is null if no store is ready, and disabled while offline. */
  children: (action: SectionAction | null) => ReactNode;
}

/** Owns the sheet behind "Submit N stores", which stays mounted when that button is removed. */
export function SubmitStoresAction({
  stores,
  onRunEnd,
  children,
}: SubmitStoresActionProps): ReactElement {
  const batch = useStoreBatch(onRunEnd);
  const readyCount = stores.filter(isReadyToSubmit).length;
  const action = {
    label: `Submit ${formatCount(readyCount, "store")}`,
    isDisabled: !useIsOnline(),
    onPress: () => batch.openSheet(listUnsubmittedStores(stores)),
  };
  return (
    <>
      {children(readyCount > 0 ? action : null)}
      {batch.isOpen && <SubmitStoresSheet batch={batch} />}
    </>
  );
}

import { type DisplayStatus, getDisplayStatus, type StoreSummary } from "@awning/contract";
import { usePathname } from "expo-router";
import { useEffect } from "react";
import { formatCount } from "../../lib/format-text";
import { openStore } from "../../lib/stores/navigation";
import { sortStores } from "../../lib/stores/sort";
import { APPLICATION_STATUS_LABELS } from "../../lib/stores/status-labels";
import { hidePressableToast, showToast, type ToastVariant } from "../../state/toast";
import { useStoreUpdateListener } from "./useStoreUpdates";

/** Home and My Stores show updates themselves. */
const UPDATE_PATHNAMES = ["/", "/stores"];

const TOAST_VARIANTS: Partial<Record<DisplayStatus, ToastVariant>> = {
  approved: "success",
  returned: "info",
  rejected: "error",
};

function showDecisionToast(stores: StoreSummary[]): void {
  const [store] = sortStores(stores, "lastChange");
  if (!store) return;
  const status = getDisplayStatus(store);
  const suffix =
    stores.length > 1 ? `, and ${formatCount(stores.length - 1, "more decision")}` : "";
  showToast(
    `${APPLICATION_STATUS_LABELS[status]}: ${store.name}${suffix}`,
    TOAST_VARIANTS[status],
    () => openStore(store.id),
  );
}

/** Announces a decision that the open screen does not show, in a toast that opens the store. */
export function useDecisionToast(): void {
  const pathname = usePathname();
  useStoreUpdateListener((stores) => {
    if (UPDATE_PATHNAMES.includes(pathname)) return;
    showDecisionToast(
      stores.filter(
        ({ id, unseenUpdate }) =>
          unseenUpdate?.kind === "application" && pathname !== `/stores/${id}`,
      ),
    );
  });
  // The toast would intercept the next screen's touches, or outlive a sign-out.
  useEffect(() => hidePressableToast, [pathname]);
}

import type { ReactElement } from "react";
import { useLocalState } from "../../hooks/drafts/useLocalState";
import { createStoreView } from "../../sync/drafts/store-view";
import { useUserRuntime } from "../../sync/sync-context";
import { Prerender } from "../ui/Prerender";
import { StoreDetailView } from "./StoreDetailView";

/** Uses a summary only, so it reads no storage, sends no request and marks nothing as seen. */
function FirstStoreDetail(): ReactElement | null {
  const { replica } = useUserRuntime();
  const localState = useLocalState();
  const [summary] = replica.state.getState().summaryById.values();
  const store = summary && createStoreView(summary.id, { summary, detail: undefined }, localState);
  if (!store) return null;
  return (
    <StoreDetailView
      store={store}
      isUnavailable={false}
      syncedAt={0}
      isFetching
      error={null}
      refetch={replica.synchronize}
      onAddNote={() => undefined}
    />
  );
}

/** Loads Store Detail's modules and styles before the first tap on a store. */
export function StoreDetailPreloader(): ReactElement {
  return (
    <Prerender>
      <FirstStoreDetail />
    </Prerender>
  );
}

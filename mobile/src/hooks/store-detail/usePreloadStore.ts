import { useUserRuntime } from "../../sync/sync-context";

/** For a row's `onPressIn`: the detail is then in memory for the screen's first frame. */
export function usePreloadStore(): (storeId: string) => void {
  return useUserRuntime().replica.openDetail;
}

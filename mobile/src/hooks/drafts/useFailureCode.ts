import { canOwnStores } from "@awning/contract";
import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { getOwnershipQueryOptions } from "../../api/store-ownership";
import { getLockCode } from "../../sync/drafts/sync-state";
import { useUserRuntime } from "../../sync/sync-context";
import { useProfile } from "../useProfile";

const ABSENT_STORE_CODES = ["NOT_FOUND", "ID_CONFLICT", "STORE_TRANSFERRED", "STORE_DELETED"];

/** True if `code` means that the store no longer exists for this user. */
export function isStoreAbsent(code: string | null): boolean {
  return code !== null && ABSENT_STORE_CODES.includes(code);
}

/** Narrows `code` to ROLE_MISSING or, once that is known, to STORE_TRANSFERRED or STORE_DELETED. */
export function useFailureCode<Code extends string | null>(
  storeId: string,
  code: Code,
): Code | string {
  const { apiClient } = useUserRuntime();
  const hasRole = canOwnStores(useProfile());
  const enabled = hasRole && isStoreAbsent(code);
  const { data } = useQuery({ ...getOwnershipQueryOptions(apiClient, storeId), enabled });
  if (code !== null && !hasRole) return "ROLE_MISSING";
  if (!enabled || !data) return code;
  return data.isTransferred ? "STORE_TRANSFERRED" : "STORE_DELETED";
}

/** Returns the code of the reason why the user cannot save a form of this store, or null. */
export function useFormLockCode(storeId: string, isNewStore = false): string | null {
  const { replica, queuedDrafts } = useUserRuntime();
  const isOnServer = useStore(queuedDrafts.state, (drafts) => drafts.get(storeId)?.base !== null);
  const code = useStore(replica.state, ({ summaryById, syncedAt }) =>
    getLockCode(summaryById.get(storeId) ?? (syncedAt === null ? undefined : null)),
  );
  const storeCode = useFailureCode(storeId, isOnServer && !isNewStore ? code : null);
  return canOwnStores(useProfile()) ? storeCode : "ROLE_MISSING";
}

import type { Profile } from "@awning/contract";
import { useSession } from "../state/session";
import { useUserRuntime } from "../sync/sync-context";

/** The signed-in user, with live badge counts. */
export function useProfile(): Profile {
  const { initialProfile } = useUserRuntime();
  return useSession((session) => session.profile) ?? initialProfile;
}

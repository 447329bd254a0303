import type { Profile } from "@awning/contract";
import { create } from "zustand";
import type { SessionEndCode } from "../api/api-error";

interface SessionState {
  status: "loading" | "signedOut" | "signedIn";
  /** Null unless `status` is "signedIn". */
  profile: Profile | null;
  /** Set if the server ended the last session. */
  signOutReason: SessionEndCode | null;
}

export const useSession = create<SessionState>(() => ({
  status: "loading",
  profile: null,
  signOutReason: null,
}));

/** Kept in memory from Sign-in until it is replaced, so that the user need not type it twice. */
export const useTemporaryPassword = create(() => "");

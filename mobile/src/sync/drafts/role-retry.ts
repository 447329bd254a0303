import { canOwnStores } from "@awning/contract";
import { createErrorReporter } from "../../lib/error-reporting";
import { addProfileListener } from "../profile-listener";
import type { DraftActions } from "./draft-actions";
import type { DraftQueueOptions } from "./draft-upload";
import type { NoteQueue } from "./note-queue";

/** Retries what failed with FORBIDDEN when the user starts with or regains the sales role. */
export function retryOnRoleChange(
  options: DraftQueueOptions,
  { retryDraft, retryNote }: DraftActions & NoteQueue,
): void {
  const { queuedDrafts, noteDrafts } = options;
  let hasRole = false;

  async function retryForbiddenDrafts(): Promise<void> {
    for (const { storeId, failure } of queuedDrafts.state.getState().values())
      if (failure?.code === "FORBIDDEN") await retryDraft(storeId);
    for (const { storeId, notes } of noteDrafts.state.getState().values()) {
      for (const { id, failure } of notes)
        if (failure?.code === "FORBIDDEN") await retryNote(storeId, id);
    }
  }

  addProfileListener(options, (profile) => {
    const hadRole = hasRole;
    hasRole = canOwnStores(profile);
    if (hasRole && !hadRole) retryForbiddenDrafts().catch(createErrorReporter("draft-retry"));
  });
}

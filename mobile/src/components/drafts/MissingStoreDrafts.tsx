import type { ReactElement, ReactNode } from "react";
import { useDraftQueue } from "../../hooks/drafts/useDraftQueue";
import { useLocalState } from "../../hooks/drafts/useLocalState";
import { useQueuedNotes } from "../../hooks/drafts/useQueuedNotes";
import { isAwaitingDeletion } from "../../sync/drafts/draft-deletion";
import { getDraftFields } from "../../sync/drafts/draft-protocol";
import { EmptyState } from "../ui/EmptyState";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { QueuedNoteRow } from "./QueuedNoteRow";

interface MissingStoreDraftsProps {
  storeId: string;
  /** Explains the absence, unless a queued deletion does. */
  children: ReactNode;
}

/** What this phone still holds for a store that it cannot show: a deletion, or notes. */
export function MissingStoreDrafts({ storeId, children }: MissingStoreDraftsProps): ReactElement {
  const { cancelDeletion } = useDraftQueue();
  const draft = useLocalState().draftByStoreId.get(storeId);
  const notes = useQueuedNotes(storeId);
  if (draft && isAwaitingDeletion(draft)) {
    return (
      <EmptyState
        icon="trash-2"
        variant="warning"
        title="Waiting to be deleted"
        message={`${getDraftFields(draft).name} will be deleted as soon as you're connected.`}
        action={{ label: "Keep store", onPress: () => cancelDeletion(storeId) }}
      />
    );
  }
  return (
    <>
      {children}
      {notes.length > 0 && (
        <Section title="Your notes" detail={notes.length}>
          <RowGroup>
            {notes.map((note) => (
              <QueuedNoteRow key={note.id} storeId={storeId} note={note} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

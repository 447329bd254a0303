import type { StoreDetail } from "@awning/contract";
import { type ReactElement, useState } from "react";
import { useHasNoteInput } from "../../hooks/drafts/useHasNoteInput";
import { useQueuedNotes } from "../../hooks/drafts/useQueuedNotes";
import { useNow } from "../../hooks/useNow";
import { QueuedNoteRow } from "../drafts/QueuedNoteRow";
import { Button } from "../ui/Button";
import { CaptionedText } from "../ui/CaptionedText";
import { ListRow } from "../ui/ListRow";
import { RowContainer } from "../ui/RowContainer";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { formatActorAndTime } from "./summary-text";

const INITIAL_NOTE_COUNT = 3;
const PAGE_NOTE_COUNT = 25;

interface NoteSectionProps {
  store: StoreDetail;
  /** Undefined if the user may not write notes on this store. */
  onAddNote: (() => void) | undefined;
}

/** The store's notes, newest first. Without any it is only the button that adds one. */
export function NoteSection({ store, onAddNote }: NoteSectionProps): ReactElement | null {
  const { id: storeId, notes } = store;
  const nowMs = useNow();
  const queuedNotes = useQueuedNotes(storeId, notes);
  const [shownCount, setShownCount] = useState(INITIAL_NOTE_COUNT);
  const noteCount = queuedNotes.length + notes.length;
  const label = useHasNoteInput(storeId) ? "Finish note" : "Add note";
  const action = onAddNote && { label, onPress: onAddNote };
  if (noteCount === 0)
    return action ? <Button {...action} variant="tonal" icon="message-square" /> : null;
  return (
    <Section title="Notes" detail={noteCount} action={action}>
      <RowGroup>
        {queuedNotes.map((note) => (
          <QueuedNoteRow key={note.id} storeId={storeId} note={note} />
        ))}
        {notes.slice(0, shownCount).map(({ id, text, authorName, at }) => (
          <RowContainer key={id}>
            <CaptionedText
              text={text}
              caption={formatActorAndTime({ actorName: authorName, at }, nowMs)}
            />
          </RowContainer>
        ))}
        {notes.length > shownCount && (
          <ListRow
            title="Show earlier notes"
            titleColor="brand"
            trailing={null}
            onPress={() => setShownCount(shownCount + PAGE_NOTE_COUNT)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

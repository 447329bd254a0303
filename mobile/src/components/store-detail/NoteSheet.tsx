import { MAX_NOTE_LENGTH, type StoreSummary } from "@awning/contract";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";
import { useDraftQueue } from "../../hooks/drafts/useDraftQueue";
import { useNoteForm } from "../../hooks/store-detail/useNoteForm";
import { playHaptic } from "../../lib/haptics";
import { BottomSheet } from "../ui/BottomSheet";
import { Button } from "../ui/Button";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { ReasonField } from "../ui/ReasonField";

interface NoteSheetProps {
  store: StoreSummary;
  onClose: () => void;
}

/** Adds a note to the draft queue, so it works offline. It is open while it is mounted. */
export function NoteSheet({ store, onClose }: NoteSheetProps): ReactElement {
  const { addNote } = useDraftQueue();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, hasText, deleteAutosavedText } = useNoteForm(store.id);
  const requestClose = hasText ? () => setIsConfirmingDiscard(true) : onClose;
  usePreventRemove(hasText, requestClose);

  function closeSheet(): void {
    deleteAutosavedText();
    onClose();
  }

  async function saveNote({ text }: { text: string }): Promise<void> {
    await addNote(store, text);
    playHaptic("success");
    closeSheet();
  }

  return (
    <>
      <BottomSheet
        isOpen
        title="Add note"
        onClose={requestClose}
        footer={<Button label="Save note" onPress={handleSubmit(saveNote)} />}
      >
        <ReasonField
          control={control}
          name="text"
          label="Note"
          placeholder="What you agreed, when to come back…"
          hint="Approvers can't see notes. A saved note can't be changed."
          lengthLimit={MAX_NOTE_LENGTH}
          autoFocus
        />
      </BottomSheet>
      <ConfirmationSheet
        isOpen={isConfirmingDiscard}
        title="Discard this note?"
        message="It isn't saved yet."
        confirmLabel="Discard note"
        cancelLabel="Keep writing"
        isDestructive
        onConfirm={closeSheet}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

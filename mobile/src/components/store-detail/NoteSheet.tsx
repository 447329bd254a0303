import { createNoteRequestSchema, MAX_NOTE_LENGTH, type StoreSummary } from "@awning/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useDraftQueue } from "../../hooks/drafts/useDraftQueue";
import { playHaptic } from "../../lib/haptics";
import { BottomSheet } from "../ui/BottomSheet";
import { Button } from "../ui/Button";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { ReasonField } from "../ui/ReasonField";

const noteFormSchema = createNoteRequestSchema.pick({ text: true });

interface NoteSheetProps {
  store: StoreSummary;
  onClose: () => void;
}

/** Adds a note to the draft queue, so it works offline. It is open while it is mounted. */
export function NoteSheet({ store, onClose }: NoteSheetProps): ReactElement {
  const { addNote } = useDraftQueue();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { text: "" },
  });
  const hasText = useWatch({ control, compute: ({ text }) => text.trim() !== "" });
  const requestClose = hasText ? () => setIsConfirmingDiscard(true) : onClose;
  usePreventRemove(hasText, requestClose);

  async function saveNote({ text }: { text: string }): Promise<void> {
    await addNote(store, text);
    playHaptic("success");
    onClose();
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
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

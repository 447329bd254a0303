import { createNoteRequestSchema } from "@awning/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import { createErrorReporter } from "../../lib/error-reporting";
import { createDraftHeader } from "../../sync/drafts/draft-schemas";
import { useUserRuntime } from "../../sync/sync-context";

const noteFormSchema = createNoteRequestSchema.pick({ text: true });

interface NoteForm extends Pick<UseFormReturn<{ text: string }>, "control" | "handleSubmit"> {
  hasText: boolean;
  deleteAutosavedText: () => void;
}

/** Autosaves the text, so that it returns after the app was terminated. */
export function useNoteForm(storeId: string): NoteForm {
  const { noteInputs } = useUserRuntime();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { text: noteInputs.state.getState().get(storeId)?.text ?? "" },
  });
  const text = useWatch({ control, name: "text" });
  const hasText = text.trim() !== "";

  useEffect(() => {
    noteInputs
      .updateDraft(storeId, () => (hasText ? { ...createDraftHeader(storeId), text } : undefined))
      .catch(createErrorReporter("form-autosave"));
  }, [noteInputs, storeId, text, hasText]);

  function deleteAutosavedText(): void {
    noteInputs.deleteDraft(storeId).catch(createErrorReporter("form-autosave"));
  }

  return { control, handleSubmit, hasText, deleteAutosavedText };
}

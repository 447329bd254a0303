import { submitApplicationRequestSchema } from "@awning/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import type * as z from "zod";

const noteFormSchema = submitApplicationRequestSchema.pick({ note: true });

export type SubmissionNoteForm = UseFormReturn<
  z.input<typeof noteFormSchema>,
  unknown,
  z.output<typeof noteFormSchema>
>;

export function useSubmissionNoteForm(
  initialNote: string,
  onNoteChange: (note: string) => void,
): SubmissionNoteForm {
  const form = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { note: initialNote },
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // An event without `name` is not an edit, and must not restore a cleared note.
        callback({ name, values }) {
          if (name) onNoteChange(values.note ?? "");
        },
      }),
    [subscribe, onNoteChange],
  );
  return form;
}

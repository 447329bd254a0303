import type { ReactElement } from "react";
import type { SubmissionNoteForm } from "../../hooks/submission/useSubmissionNoteForm";
import { ReasonField } from "../ui/ReasonField";

export function SubmissionNoteField({ form }: { form: SubmissionNoteForm }): ReactElement {
  return <ReasonField control={form.control} name="note" label="Note to the approver (optional)" />;
}

import type { ReactElement } from "react";
import { useSubmissionNoteForm } from "../../hooks/submission/useSubmissionNoteForm";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { SubmissionConcern } from "../../lib/stores/submission-concerns";
import { BottomSheet } from "../ui/BottomSheet";
import { ConfirmationButtons } from "../ui/ConfirmationButtons";
import { DisabledReason } from "../ui/DisabledReason";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { SubmissionNoteField } from "./SubmissionNoteField";

const CONCERN_DETAILS: Record<SubmissionConcern["kind"], { icon: IconName; text: string }> = {
  unfinishedEdit: { icon: "edit-2", text: "Changes that you haven't saved won't be submitted." },
  colleagueDuplicate: { icon: "users", text: "The approver will see a possible duplicate." },
  ownDuplicate: { icon: "copy", text: "If this is another branch, say so in the note." },
  unchangedFlags: { icon: "flag", text: "If nothing is wrong, say why in the note." },
  unchangedSinceApproval: { icon: "repeat", text: "The company already uses these details." },
  unchangedSinceSubmission: {
    icon: "repeat",
    text: "The approver will see the same details and photos.",
  },
  unknownChanges: { icon: "help-circle", text: "The last application isn't on this phone yet." },
  noPhotos: { icon: "camera-off", text: "The approver won't see the shop or its licence." },
};

interface SubmitConfirmationSheetProps {
  concerns: readonly SubmissionConcern[];
  initialNote: string;
  /** Should keep the note, so that closing the sheet does not lose it. */
  onNoteChange: (note: string) => void;
  /** `onClose` follows once it has resolved. A rejection becomes a toast and the sheet stays open. */
  onConfirm: (note: string | null) => Promise<unknown>;
  onClose: () => void;
}

/** Lists a submission's concerns and takes its note. It is open while it is mounted. */
export function SubmitConfirmationSheet({
  concerns,
  initialNote,
  onNoteChange,
  onConfirm,
  onClose,
}: SubmitConfirmationSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const form = useSubmissionNoteForm(initialNote, onNoteChange);

  const footer = (
    <>
      {!isOnline && <DisabledReason>You need a connection to submit.</DisabledReason>}
      <ConfirmationButtons
        label={concerns.length > 0 ? "Submit anyway" : "Submit"}
        isDisabled={!isOnline}
        onConfirm={form.handleSubmit(({ note }) => onConfirm(note).then(onClose))}
        onCancel={onClose}
      />
    </>
  );
  return (
    <BottomSheet isOpen title="Before you submit" onClose={onClose} footer={footer}>
      {concerns.length > 0 && (
        <RowGroup>
          {concerns.map(({ kind, title }) => (
            <ListRow
              key={kind}
              title={title}
              subtitle={CONCERN_DETAILS[kind].text}
              isTruncated={false}
              leading={<IconTile icon={CONCERN_DETAILS[kind].icon} variant="warning" />}
            />
          ))}
        </RowGroup>
      )}
      <SubmissionNoteField form={form} />
    </BottomSheet>
  );
}

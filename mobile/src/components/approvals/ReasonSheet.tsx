import {
  decisionRequestSchema,
  type Application,
  type ApplicationFlags,
  type DecisionRequest,
  type DecisionWithReason,
} from "@awning/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useRecentReasons } from "../../hooks/approvals/useRecentReasons";
import { BottomSheet } from "../ui/BottomSheet";
import { Button } from "../ui/Button";
import { DisabledReason } from "../ui/DisabledReason";
import { InlineNotice } from "../ui/InlineNotice";
import { ReasonField } from "../ui/ReasonField";
import { getDecisionErrorMessage } from "./decision-text";
import { FlagFields } from "./FlagFields";
import { RecentReasonList } from "./RecentReasonList";

const SHEET_CONTENT = {
  returned: {
    title: "Return for changes",
    button: { label: "Return application", variant: "primary" },
  },
  rejected: {
    title: "Reject application",
    button: { label: "Reject application", variant: "destructive" },
  },
} as const;

interface ReasonSheetProps {
  /** The input is kept while the sheet is closed. */
  isOpen: boolean;
  decision: DecisionWithReason;
  application: Application;
  disabledReason: string | null;
  /** The failure of the last request. */
  error: Error | null;
  onSubmit: (request: DecisionRequest) => Promise<void>;
  onClose: () => void;
}

export function ReasonSheet({
  isOpen,
  decision,
  application,
  disabledReason,
  error,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactElement {
  const recentReasons = useRecentReasons()?.[decision] ?? [];
  const [flags, setFlags] = useState<ApplicationFlags>({
    flaggedFields: [],
    flaggedPhotoPaths: [],
  });
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(decisionRequestSchema),
    defaultValues: { decision, reason: "", version: application.version },
  });

  /** Replaces an earlier choice, but keeps text that the user typed. */
  function insertReason(reason: string): void {
    const currentText = getValues("reason")?.trim() ?? "";
    const typedText = recentReasons.includes(currentText) ? "" : currentText;
    if (typedText.includes(reason)) return;
    setValue("reason", `${typedText} ${reason}`.trim(), { shouldValidate: true });
  }

  const { title, button } = SHEET_CONTENT[decision];
  const footer = (
    <>
      {error && (
        <InlineNotice
          variant="error"
          icon="alert-circle"
          message={getDecisionErrorMessage(error)}
        />
      )}
      {disabledReason ? <DisabledReason>{disabledReason}</DisabledReason> : null}
      <Button
        {...button}
        isDisabled={disabledReason !== null}
        onPress={handleSubmit((request) => onSubmit({ ...request, ...flags }))}
      />
    </>
  );
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose} footer={footer}>
      <FlagFields photoPaths={application.snapshot.photoPaths} flags={flags} onChange={setFlags} />
      <ReasonField
        control={control}
        name="reason"
        label="Reason"
        hint="The owner and their leader will see this."
      />
      {recentReasons.length > 0 && (
        <RecentReasonList reasons={recentReasons} onSelect={insertReason} />
      )}
    </BottomSheet>
  );
}

import { decisionRequestSchema, type DecisionRequest } from "@awning/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useIsOnline } from "../../hooks/useIsOnline";
import { ignoreError } from "../../lib/tasks";
import { AppText } from "../ui/AppText";
import { BottomSheet } from "../ui/BottomSheet";
import { Button } from "../ui/Button";
import { InlineNotice } from "../ui/InlineNotice";
import { ReasonField } from "../ui/ReasonField";
import { DisabledReason } from "../ui/DisabledReason";
import { getDecisionErrorMessage, OFFLINE_DECISION_MESSAGE } from "./decision-text";

const SHEET_CONTENT = {
  returned: {
    title: "Return for changes",
    hint: "Say what to change. The owner and their leader will see this.",
    button: { label: "Return application", variant: "primary" },
  },
  rejected: {
    title: "Reject application",
    hint: "Say why. The owner and their leader will see this.",
    button: { label: "Reject application", variant: "destructive" },
  },
} as const;

export type DecisionWithReason = keyof typeof SHEET_CONTENT;

interface ReasonSheetProps {
  /** Null closes the sheet. The typed reason is kept. */
  decision: DecisionWithReason | null;
  storeName: string;
  version: number;
  mutation: UseMutationResult<void, Error, DecisionRequest>;
  onClose: () => void;
}

export function ReasonSheet({
  decision,
  storeName,
  version,
  mutation,
  onClose,
}: ReasonSheetProps): ReactElement | null {
  const isOnline = useIsOnline();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(decisionRequestSchema),
    defaultValues: { reason: "", version },
  });
  if (decision === null) return null;

  const submitForm = (): Promise<unknown> => {
    setValue("decision", decision);
    return handleSubmit((request) => mutation.mutateAsync(request).catch(ignoreError))();
  };

  const { title, hint, button } = SHEET_CONTENT[decision];
  const footer = (
    <>
      {!isOnline && <DisabledReason>{OFFLINE_DECISION_MESSAGE}</DisabledReason>}
      <Button
        {...button}
        isDisabled={!isOnline}
        isLoading={mutation.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <BottomSheet isOpen title={title} onClose={onClose} footer={footer}>
      {mutation.isError && (
        <InlineNotice
          variant="error"
          icon="alert-circle"
          message={getDecisionErrorMessage(mutation.error)}
        />
      )}
      <AppText color="secondary">{storeName}</AppText>
      <ReasonField control={control} name="reason" label="Reason" hint={hint} autoFocus />
    </BottomSheet>
  );
}

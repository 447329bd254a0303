import { countCodePoints, MAX_REASON_LENGTH, normalizeText } from "@awning/contract";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { FormTextField, type FormFieldProps } from "./FormTextField";
import type { TextFieldProps } from "./TextField";

type ReasonFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Pick<TextFieldProps, "label" | "hint" | "autoFocus">;

function formatReasonLength(reason: string): string {
  return `${countCodePoints(normalizeText(reason, true))} of ${MAX_REASON_LENGTH}`;
}

/** A multi-line form field whose counter measures the text as the contract's schema does. */
export function ReasonField<Values extends FieldValues, Output>(
  fieldProps: ReasonFieldProps<Values, Output>,
): ReactElement {
  return <FormTextField multiline formatCounter={formatReasonLength} {...fieldProps} />;
}

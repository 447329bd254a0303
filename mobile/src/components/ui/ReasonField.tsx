import { countCodePoints, MAX_REASON_LENGTH, normalizeText } from "@awning/contract";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { FormTextField, type FormFieldProps } from "./FormTextField";
import type { TextFieldProps } from "./TextField";

interface ReasonFieldProps<Values extends FieldValues, Output>
  extends
    FormFieldProps<Values, Output>,
    Pick<TextFieldProps, "label" | "hint" | "placeholder" | "autoFocus"> {
  /** For the counter. Longer text is not cut, so that the form can reject it. */
  lengthLimit?: number;
}

/** A multi-line form field whose counter measures the text as the contract's schema does. */
export function ReasonField<Values extends FieldValues, Output>({
  lengthLimit = MAX_REASON_LENGTH,
  ...fieldProps
}: ReasonFieldProps<Values, Output>): ReactElement {
  const formatLength = (text: string): string =>
    `${countCodePoints(normalizeText(text, true))} of ${lengthLimit}`;
  return <FormTextField multiline formatCounter={formatLength} {...fieldProps} />;
}

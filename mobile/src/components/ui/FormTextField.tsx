import type { ReactElement } from "react";
import { type Control, Controller, type FieldPath, type FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** The path of a string value. */
  name: FieldPath<Values>;
}

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends
    FormFieldProps<Values, Output>,
    Omit<TextFieldProps, "value" | "onChangeText" | "onBlur" | "error" | "counter" | "ref"> {
  /** Fields whose errors depend on this value. They are validated again when it changes. */
  dependentNames?: FieldPath<Values>[];
  formatCounter?: (value: string) => string;
  /** Makes Return a "next" key that keeps the keyboard open. Call `form.setFocus` in it. */
  onNext?: () => void;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  dependentNames,
  formatCounter,
  onNext,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps: dependentNames }}
      render={({ field, fieldState }) => {
        const value = (field.value as string | null | undefined) ?? "";
        return (
          <TextField
            ref={field.ref}
            value={value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            counter={formatCounter?.(value)}
            {...(onNext && {
              enterKeyHint: "next",
              submitBehavior: "submit",
              onSubmitEditing: onNext,
            })}
            {...fieldProps}
          />
        );
      }}
    />
  );
}

import type { ReactElement } from "react";
import { Controller, type FieldValues } from "react-hook-form";
import type { FormFieldProps } from "./FormTextField";
import { SelectField, type SelectFieldProps } from "./SelectField";

type FormSelectFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<SelectFieldProps, "value" | "onChange" | "error" | "ref">;

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormSelectFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <SelectField
          ref={field.ref}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}

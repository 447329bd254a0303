import type { PropsWithChildren } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";
import { isFieldEdited } from "../record-versions";
import { useAdminContext } from "./useAdminContext";

interface FieldProps {
  name: string;
  label: string;
  /** The stored value. A rejected form shows an edited value in its place. */
  value?: string | null;
  hint?: string;
}

export interface FieldOption {
  value: string;
  label: string;
  hint?: string;
}

export interface FileRule {
  accept: string;
  maxBytes: number;
  sizeError: string;
}

interface FieldState {
  value: string;
  error: string | undefined;
  /** The attributes that connect a control to its label, hint and error. */
  attributes: Record<string, string | boolean | undefined>;
}

type TextFieldProps = FieldProps & Omit<JSX.IntrinsicElements["input"], "value">;

function useField({ name, value: storedValue, hint }: FieldProps): FieldState {
  const form = useAdminContext().get("rejectedForm");
  const keepsInput = form && (storedValue === undefined || isFieldEdited(form.values, name));
  const value = keepsInput ? form.values[name] : storedValue;
  const error = form?.errors[name];
  return {
    value: typeof value === "string" ? value : "",
    error,
    attributes: {
      id: name,
      name,
      autofocus: Object.keys(form?.errors ?? {})[0] === name,
      "aria-invalid": error && "true",
      "aria-describedby": (error ?? hint) && `${name}-description`,
    },
  };
}

function FieldDescription(props: FieldProps): JSX.Element | null {
  const { error } = useField(props);
  const text = error ?? props.hint;
  if (!text) return null;
  return (
    <small id={`${props.name}-description`} class={error && "field-error"}>
      {text}
    </small>
  );
}

function Field({ children, ...props }: PropsWithChildren<FieldProps>): JSX.Element {
  return (
    <div class="field">
      <label class="field-label" for={props.name}>
        {props.label}
      </label>
      {children}
      <FieldDescription {...props} />
    </div>
  );
}

export function TextField(props: TextFieldProps): JSX.Element {
  const { label, hint, ...inputProps } = props;
  const { value, attributes } = useField(props);
  return (
    <Field {...props}>
      <input
        autocomplete="off"
        {...attributes}
        {...inputProps}
        value={props.type === "password" ? undefined : value}
      />
    </Field>
  );
}

export function TextAreaField(props: FieldProps & { rows: number }): JSX.Element {
  const { value, attributes } = useField(props);
  return (
    <Field {...props}>
      <textarea rows={props.rows} {...attributes}>
        {value}
      </textarea>
    </Field>
  );
}

export function SelectField(
  props: FieldProps & { emptyLabel: string; options: FieldOption[] },
): JSX.Element {
  const { value, attributes } = useField(props);
  return (
    <Field {...props}>
      <select {...attributes}>
        <option value="">{props.emptyLabel}</option>
        {props.options.map((option) => (
          <option value={option.value} selected={option.value === value}>
            {option.label}
          </option>
        ))}
      </select>
    </Field>
  );
}

export function FileField({ rule, ...props }: FieldProps & { rule: FileRule }): JSX.Element {
  // A page cannot preselect a file, so a rejected form has to ask for it again.
  const file = useAdminContext().get("rejectedForm")?.values[props.name];
  const hint = file instanceof File && file.name ? `Choose ${file.name} again.` : props.hint;
  const { attributes } = useField({ ...props, hint });
  return (
    <Field {...props} hint={hint}>
      <input
        type="file"
        accept={rule.accept}
        data-max-bytes={rule.maxBytes}
        data-size-error={rule.sizeError}
        {...attributes}
      />
    </Field>
  );
}

export function Checkbox({
  name,
  value,
  label,
  hint,
  isChecked = false,
}: FieldOption & { name: string; isChecked?: boolean }): JSX.Element {
  const form = useAdminContext().get("rejectedForm");
  const keepsInput = form && isFieldEdited(form.values, name);
  const checked = keepsInput ? [form.values[name]].flat().includes(value) : isChecked;
  return (
    <label class="checkbox">
      <input type="checkbox" name={name} value={value} checked={checked} />
      <span>
        {label} {hint && <small>{hint}</small>}
      </span>
    </label>
  );
}

export function CheckboxGroup({ children, ...props }: PropsWithChildren<FieldProps>): JSX.Element {
  const { attributes } = useField(props);
  return (
    <fieldset class="field" aria-describedby={attributes["aria-describedby"]}>
      <legend class="field-label">{props.label}</legend>
      {children}
      <FieldDescription {...props} />
    </fieldset>
  );
}

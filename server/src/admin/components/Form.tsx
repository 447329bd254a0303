import type { PropsWithChildren } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";
import { truncateText } from "../formatting";
import {
  computeRecordVersion,
  listStaleFields,
  STALE_RECORD_MESSAGE,
  type FormRecord,
} from "../record-versions";
import { useAdminContext } from "./useAdminContext";

export interface FormActionsProps {
  submitLabel: string;
  cancelPath: string;
  variant?: "primary" | "destructive";
}

interface FormCardProps {
  /** The default is the page's own address. */
  path?: string;
  hasFile?: boolean;
  /** The stored record that the form changes. Absent if it creates one. */
  record?: FormRecord;
  /** The cause of a rejection that concerns no field. The default is the `action` error. */
  errorMessage?: string;
}

export function RecordVersionInput({ record }: { record: FormRecord }): JSX.Element {
  return <input type="hidden" name="recordVersion" value={computeRecordVersion(record)} />;
}

/** Lists stale fields after any rejection, because the form now carries the current version. */
function RejectionNotice({ record = {}, errorMessage }: FormCardProps): JSX.Element | null {
  const form = useAdminContext().get("rejectedForm");
  if (!form) return null;
  const staleFields = listStaleFields(form.values, record);
  return (
    <div class="notice error" role="alert">
      {staleFields.length > 0 ? (
        <>
          <strong>{STALE_RECORD_MESSAGE} It now has:</strong>
          <ul>
            {staleFields.map(({ label, value, text }) => (
              <li>
                {label}: {truncateText(text ?? String(value ?? "None"))}
              </li>
            ))}
          </ul>
          <p>Anything you entered is kept. Check it, then send the form again.</p>
        </>
      ) : (
        <strong>
          {errorMessage ?? form.errors.action ?? "Nothing was saved. Check the marked fields."}
        </strong>
      )}
    </div>
  );
}

export function FormCard({
  path,
  hasFile,
  children,
  ...props
}: PropsWithChildren<FormCardProps>): JSX.Element {
  // Without autocomplete="off", Back restores old values into a form that has the new version.
  return (
    <form
      class="card stack"
      method="post"
      action={path}
      autocomplete="off"
      enctype={hasFile ? "multipart/form-data" : undefined}
    >
      {props.record && <RecordVersionInput record={props.record} />}
      <RejectionNotice {...props} />
      {children}
    </form>
  );
}

export function FormActions({
  submitLabel,
  cancelPath,
  variant = "primary",
}: FormActionsProps): JSX.Element {
  return (
    <div class="actions">
      <button class={`button ${variant}`}>{submitLabel}</button>
      <a class="button" href={cancelPath}>
        Cancel
      </a>
    </div>
  );
}

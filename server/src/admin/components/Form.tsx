import type { PropsWithChildren } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";
import { useAdminContext } from "./useAdminContext";

interface FormActionsProps {
  submitLabel: string;
  cancelPath: string;
  variant?: "primary" | "destructive";
}

/** A card that posts to the page's own address. An `action` error concerns the whole form. */
export function FormCard({
  hasFile,
  children,
}: PropsWithChildren<{ hasFile?: boolean }>): JSX.Element {
  const errors = useAdminContext().get("rejectedForm")?.errors;
  return (
    <form class="card stack" method="post" enctype={hasFile ? "multipart/form-data" : undefined}>
      {errors && (
        <strong class="notice error" role="alert">
          {errors.action ?? "Nothing was saved. Check the marked fields."}
        </strong>
      )}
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

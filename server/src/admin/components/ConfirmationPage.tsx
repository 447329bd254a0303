import type { PropsWithChildren } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";
import { FormActions, FormCard } from "./Form";
import { Page } from "./Page";

type ConfirmationPageProps = PropsWithChildren<{
  title: string;
  submitLabel: string;
  cancelPath: string;
}>;

export function ConfirmationPage({
  title,
  children,
  ...actionProps
}: ConfirmationPageProps): JSX.Element {
  return (
    <Page title={title}>
      <div class="narrow">
        <FormCard>
          <p>{children}</p>
          <FormActions variant="destructive" {...actionProps} />
        </FormCard>
      </div>
    </Page>
  );
}

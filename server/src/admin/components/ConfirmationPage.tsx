import type { PropsWithChildren } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";
import type { FormRecord } from "../record-versions";
import { FormActions, FormCard, type FormActionsProps } from "./Form";
import { Page } from "./Page";

interface ConfirmationPageProps extends FormActionsProps {
  title: string;
  description: string;
  record: FormRecord;
  errorMessage?: string;
}

export function ConfirmationPage({
  title,
  description,
  record,
  errorMessage,
  children,
  ...actionProps
}: PropsWithChildren<ConfirmationPageProps>): JSX.Element {
  return (
    <Page title={title}>
      <div class="narrow">
        <FormCard record={record} errorMessage={errorMessage}>
          <p>{description}</p>
          {children}
          <FormActions variant="destructive" {...actionProps} />
        </FormCard>
      </div>
    </Page>
  );
}

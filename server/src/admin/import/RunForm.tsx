import type { PropsWithChildren } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";
import type { ImportRun } from "../../import/records";
import { getImportPath } from "./formatting";

type RunFormProps = PropsWithChildren<{ record: ImportRun; action: string; class?: string }>;

/** Posts the id of the run that the page shows, so that a stale or repeated request starts nothing. */
export function RunForm({ record, action, children, ...attributes }: RunFormProps): JSX.Element {
  return (
    <form method="post" action={getImportPath(record, action)} {...attributes}>
      <input type="hidden" name="runId" value={record.runId} />
      {children}
    </form>
  );
}

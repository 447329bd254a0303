import type { JSX } from "hono/jsx/jsx-runtime";
import type { PasswordCounts } from "../../import/imported-users";
import type { ImportRecord } from "../../import/records";
import { Section } from "../components/Section";
import { formatPersonCount, getImportPath } from "./formatting";
import { RunForm } from "./RunForm";

/** Hashing more could outlast a reverse proxy's timeout. */
export const MAX_PASSWORDS_PER_DOWNLOAD = 1_000;

interface PasswordSectionProps extends PasswordCounts {
  record: ImportRecord;
}

export function PasswordSection({
  record,
  pendingCount,
  issuedCount,
}: PasswordSectionProps): JSX.Element | null {
  if (pendingCount + issuedCount === 0) return null;
  return (
    <Section title="Temporary passwords">
      {pendingCount > 0 ? (
        <>
          <p>
            Download the passwords for {formatPersonCount(pendingCount)} and hand them out. You can
            download them only once. The app asks each person to choose their own.
            {pendingCount > MAX_PASSWORDS_PER_DOWNLOAD &&
              ` Each download covers the next ${formatPersonCount(MAX_PASSWORDS_PER_DOWNLOAD)}.`}
          </p>
          <RunForm record={record} action="passwords" class="actions">
            <button class="button primary">Download passwords</button>
            <span class="secondary">It takes a moment to start. Stay on this page.</span>
          </RunForm>
        </>
      ) : (
        <>
          <p>
            The passwords were downloaded, and can't be shown again. If the file is lost, replace
            those of the {formatPersonCount(issuedCount)} yet to choose their own.
          </p>
          <div class="actions">
            <a class="button" href={getImportPath(record, "replace-passwords")}>
              Replace passwords
            </a>
          </div>
        </>
      )}
    </Section>
  );
}

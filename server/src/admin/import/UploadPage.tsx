import type { JSX } from "hono/jsx/jsx-runtime";
import type { ImportKind } from "../../database/schema/imports";
import { COLUMNS_BY_KIND } from "../../import/columns";
import {
  FILE_SIZE_MESSAGE,
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
} from "../../spreadsheets/limits";
import { FileField, type FileRule } from "../components/Fields";
import { FormActions, FormCard } from "../components/Form";
import { Page } from "../components/Page";
import { Section } from "../components/Section";
import { formatRowCount } from "./formatting";

const SPREADSHEET_RULE: FileRule = {
  accept: ".xlsx,.csv",
  maxBytes: MAX_FILE_BYTES,
  sizeError: FILE_SIZE_MESSAGE,
};

const SUBTITLES: Record<ImportKind, string> = {
  staff: "Someone whose employee number is already here is updated. No one is deactivated.",
  stores: "A store that is already here with the same name, address and phone is left as it is.",
};

export function UploadPage({ kind }: { kind: ImportKind }): JSX.Element {
  return (
    <Page title={`Import ${kind}`} subtitle={SUBTITLES[kind]} parent="Import">
      <div class="stack columns">
        <FormCard hasFile errorMessage="Nothing was uploaded.">
          <FileField
            name="file"
            label="Spreadsheet"
            hint={`.xlsx, or CSV in UTF-8. Up to ${MAX_FILE_MEGABYTES} MB and ${formatRowCount(MAX_ROW_COUNT)}.`}
            rule={SPREADSHEET_RULE}
          />
          <FormActions submitLabel="Upload and preview" cancelPath="/admin/import" />
        </FormCard>
        <Section title="Columns">
          <p class="secondary">In any order. Other columns are ignored.</p>
          <ul class="column-list">
            {Object.values(COLUMNS_BY_KIND[kind]).map(({ heading, isOptional, hint }) => (
              <li>
                <strong>{heading}</strong>
                {isOptional && <span class="secondary"> (optional)</span>}
                {hint && <small>{hint}</small>}
              </li>
            ))}
          </ul>
          <a class="button" href={`/admin/import/${kind}/template`}>
            Download template
          </a>
        </Section>
      </div>
    </Page>
  );
}

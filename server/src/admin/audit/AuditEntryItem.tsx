import type { JSX } from "hono/jsx/jsx-runtime";
import { AUDIT_ACTION_LABELS } from "../../audit/actions";
import { getSectionPath, type SectionName } from "../components/Page";
import { Timestamp } from "../components/Timestamp";
import { ValueChange } from "../components/ValueChange";
import { truncateText } from "../formatting";
import type { AuditEntry } from "./queries";

/** Only users and teams are never deleted, so only a link to them always leads to a page. */
const SECTION_BY_SUBJECT_KIND: Record<string, SectionName> = { user: "Staff", team: "Teams" };

export function AuditEntryItem({
  entry,
  isExcerpt,
}: {
  entry: AuditEntry;
  isExcerpt?: boolean;
}): JSX.Element {
  const { id, action, subjectId, subjectName, changes } = entry;
  const section = SECTION_BY_SUBJECT_KIND[action.slice(0, action.indexOf("."))];
  const formatValue = (value: string | null): string | null =>
    value && isExcerpt ? truncateText(value) : value;
  const isTruncated = changes
    .flatMap(({ oldValue, newValue }) => [oldValue, newValue])
    .some((value) => formatValue(value) !== value);
  return (
    <div class="audit-entry">
      <div>
        <strong>
          {AUDIT_ACTION_LABELS[action]}:{" "}
          {section && subjectId ? (
            <a href={`${getSectionPath(section)}/${subjectId}`}>{subjectName}</a>
          ) : (
            subjectName
          )}
        </strong>
        <small>
          {entry.actorName} · <Timestamp value={entry.at} />
        </small>
      </div>
      <div>
        {changes.map(({ label, oldValue, newValue }) => (
          <ValueChange
            label={label}
            oldValue={formatValue(oldValue)}
            newValue={formatValue(newValue)}
          />
        ))}
        {isTruncated && <a href={`/admin/audit/${id}`}>Show in full</a>}
      </div>
    </div>
  );
}

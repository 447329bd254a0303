import { formatMatchedFields } from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import type { StoreDuplicate } from "../../duplicates/queries";
import { Section } from "../components/Section";
import { StatusChip } from "../components/StatusChip";

export function DuplicateSection({
  duplicates,
}: {
  duplicates: StoreDuplicate[];
}): JSX.Element | null {
  if (duplicates.length === 0) return null;
  return (
    <Section title="Possible duplicates">
      {duplicates.map(({ id, name, ownerName, matchedFields, storeStatus, applicationStatus }) => (
        <div class="row spread">
          <div>
            <a href={`/admin/stores/${id}`}>
              <strong>{name}</strong>
            </a>
            <small>
              {ownerName} · Same {formatMatchedFields(matchedFields)}
            </small>
          </div>
          <div class="actions">
            <StatusChip status={applicationStatus === "none" ? "imported" : applicationStatus} />
            <StatusChip status={storeStatus} />
          </div>
        </div>
      ))}
    </Section>
  );
}

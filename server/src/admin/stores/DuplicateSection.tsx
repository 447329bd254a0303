import { formatMatchedFields, getApprovedValues, getDisplayStatus } from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import { Section } from "../components/Section";
import { StatusChip } from "../components/StatusChip";
import type { StoreDuplicate } from "./queries";

export function DuplicateSection({
  duplicates,
}: {
  duplicates: StoreDuplicate[];
}): JSX.Element | null {
  if (duplicates.length === 0) return null;
  return (
    <Section title="Possible duplicates">
      {duplicates.map((store) => (
        <div class="row spread">
          <div>
            <a href={`/admin/stores/${store.id}`}>
              <strong>{getApprovedValues(store).name}</strong>
            </a>
            <small>
              {store.ownerName} · Same {formatMatchedFields(store.matchedFields)}
            </small>
          </div>
          <div class="actions">
            <StatusChip status={getDisplayStatus(store)} />
            <StatusChip status={store.status} />
          </div>
        </div>
      ))}
    </Section>
  );
}

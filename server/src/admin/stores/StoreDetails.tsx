import {
  getApprovedValues,
  getChangesSinceApproval,
  STORE_FIELD_LABELS,
  STORE_FIELD_NAMES,
  type StoreDetail,
} from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import { Section } from "../components/Section";

export function FieldSection({ store }: { store: StoreDetail }): JSX.Element {
  const values = getApprovedValues(store);
  return (
    <Section title={store.approvedSnapshot ? "Approved details" : "Details, not approved yet"}>
      <dl class="details">
        {STORE_FIELD_NAMES.map((fieldName) => (
          <div>
            <dt>{STORE_FIELD_LABELS[fieldName]}</dt>
            <dd>
              {values[fieldName] ?? "None"}
              {store[fieldName] !== values[fieldName] && (
                <small class="unapproved">Not approved: {store[fieldName] ?? "None"}</small>
              )}
            </dd>
          </div>
        ))}
      </dl>
    </Section>
  );
}

export function PhotoSection({ store }: { store: StoreDetail }): JSX.Element | null {
  const { addedPhotoPaths = [], removedPhotoPaths = [] } = getChangesSinceApproval(store) ?? {};
  const photoPaths = [...getApprovedValues(store).photoPaths, ...addedPhotoPaths];
  if (photoPaths.length === 0) return null;
  return (
    <Section title="Photos">
      <div class="photos">
        {photoPaths.map((path, index) => (
          <div>
            <a href={`/admin${path}`}>
              <img src={`/admin${path}?size=thumbnail`} alt={`Photo ${index + 1}`} />
            </a>
            {addedPhotoPaths.includes(path) && (
              <small class="unapproved">Added, not approved</small>
            )}
            {removedPhotoPaths.includes(path) && (
              <small class="unapproved">Removal not approved</small>
            )}
          </div>
        ))}
      </div>
    </Section>
  );
}

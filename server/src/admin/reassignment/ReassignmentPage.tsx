import { MAX_REASON_LENGTH } from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import type { OwnerCandidate } from "../../users/owner-candidates";
import { TextAreaField } from "../components/Fields";
import { FormActions, FormCard } from "../components/Form";
import { Page } from "../components/Page";
import type { FormRecord } from "../record-versions";
import { NewOwnerField } from "./NewOwnerField";

/** One store, or all the stores of one owner. */
export interface ReassignmentSource {
  description: string;
  ownerId: string;
  ownerName: string;
  teamId: string;
  returnPath: string;
  record: FormRecord;
}

interface ReassignmentPageProps {
  source: ReassignmentSource;
  suggestions: OwnerCandidate[];
}

export function ReassignmentPage({ source, suggestions }: ReassignmentPageProps): JSX.Element {
  return (
    <Page title={`Reassign ${source.description}`} subtitle={`Now with ${source.ownerName}`}>
      <div class="narrow">
        <FormCard record={source.record}>
          <NewOwnerField suggestions={suggestions.filter(({ id }) => id !== source.ownerId)} />
          <TextAreaField
            name="reason"
            label="Reason (optional)"
            rows={3}
            hint={`Up to ${MAX_REASON_LENGTH} characters. Both people are notified, and staff see it in the timeline.`}
          />
          <FormActions submitLabel="Reassign" cancelPath={source.returnPath} />
        </FormCard>
      </div>
    </Page>
  );
}

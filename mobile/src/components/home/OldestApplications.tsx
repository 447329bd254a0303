import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { getApprovalsQueryOptions } from "../../api/approvals";
import { useApiClient } from "../../hooks/useApiClient";
import { useNow } from "../../hooks/useNow";
import { ApprovalRow } from "../approvals/ApprovalRow";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { QueryState } from "../ui/QueryState";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";

const MAX_ROW_COUNT = 3;

export function OldestApplications(): ReactElement {
  const query = useInfiniteQuery(getApprovalsQueryOptions(useApiClient(), "pending"));
  const nowMs = useNow();
  const applications = query.data?.pages[0]?.items.slice(0, MAX_ROW_COUNT) ?? [];
  return (
    <Section title="Waiting longest">
      <QueryState query={query} isEmpty={() => applications.length === 0}>
        {() => (
          <RowGroup>
            {applications.map((application) => (
              <ApprovalRow key={application.id} application={application} nowMs={nowMs} />
            ))}
            {applications.length === 0 && (
              <ListRow
                title="Nothing to decide"
                subtitle="Submitted stores appear here."
                leading={<IconTile icon="check" variant="success" />}
              />
            )}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}

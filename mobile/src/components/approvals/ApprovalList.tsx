import type { ApprovalTab } from "@awning/contract";
import type { ReactElement } from "react";
import { useApprovals } from "../../hooks/approvals/useApprovals";
import { useNow } from "../../hooks/useNow";
import { loadNextPage } from "../../lib/pagination";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { NextPageButton } from "../ui/NextPageButton";
import { QueryState } from "../ui/QueryState";
import { ApprovalRow } from "./ApprovalRow";

const EMPTY_STATES: Record<ApprovalTab, ReactElement> = {
  pending: (
    <EmptyState
      icon="check-circle"
      variant="success"
      title="Nothing to review"
      message="New applications appear here as soon as they are submitted."
    />
  ),
  done: (
    <EmptyState
      icon="archive"
      title="No decisions yet"
      message="Applications that you approve, return or reject are kept here."
    />
  ),
};

export function ApprovalList({ tab }: { tab: ApprovalTab }): ReactElement {
  const query = useApprovals(tab);
  const nowMs = useNow();
  const paginationProps =
    tab === "done"
      ? {
          ListHeaderComponent: <NextPageButton query={query} label="Show earlier" />,
          // Earlier rows are inserted above the visible ones, which must not move.
          maintainVisibleContentPosition: { disabled: false },
        }
      : {
          ListFooterComponent: <NextPageButton query={query} />,
          onEndReached: () => void loadNextPage(query),
        };
  return (
    <QueryState query={query} isEmpty={(applications) => applications.length === 0}>
      {(applications) => (
        <CardList
          sections={[{ items: applications }]}
          getKey={({ id }) => id}
          renderRow={(application) => <ApprovalRow application={application} nowMs={nowMs} />}
          onRefresh={() => query.refetch()}
          ListEmptyComponent={EMPTY_STATES[tab]}
          {...paginationProps}
        />
      )}
    </QueryState>
  );
}

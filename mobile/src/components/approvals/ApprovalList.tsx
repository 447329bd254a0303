import type { ApprovalItem, ApprovalTab } from "@awning/contract";
import { type ReactElement, useRef } from "react";
import { DONE_PAGE_SIZE } from "../../api/approvals";
import { useApprovals } from "../../hooks/approvals/useApprovals";
import { useEndAnchor } from "../../hooks/approvals/useEndAnchor";
import { useNow } from "../../hooks/useNow";
import { loadNextPage } from "../../lib/pagination";
import { CardList, type CardListRef } from "../ui/CardList";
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
  const listRef = useRef<CardListRef<ApprovalItem>>(null);
  const endAnchorProps = useEndAnchor(listRef);
  const paginationProps =
    tab === "done"
      ? {
          ListHeaderComponent: <NextPageButton query={query} label="Show earlier" />,
          isPositionAnchored: true,
          initialNumToRender: DONE_PAGE_SIZE,
          ...endAnchorProps,
        }
      : {
          ListFooterComponent: <NextPageButton query={query} />,
          onEndReached: () => void loadNextPage(query),
        };
  return (
    <QueryState query={query} isEmpty={(applications) => applications.length === 0}>
      {(applications) => (
        <CardList
          ref={listRef}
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

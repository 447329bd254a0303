import { getWaitingHours, isOverdue, type ApprovalItem } from "@awning/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useProfile } from "../../hooks/useProfile";
import { formatDateTime, formatHours } from "../../lib/format-date";
import { joinDetails, preventWrapping } from "../../lib/format-text";
import { Avatar } from "../ui/Avatar";
import { ListRow } from "../ui/ListRow";
import { ApplicationStatusChip, StatusChip } from "../ui/StatusChip";

interface ApprovalRowProps {
  application: ApprovalItem;
  nowMs: number;
}

export function ApprovalRow({ application, nowMs }: ApprovalRowProps): ReactElement {
  const userId = useProfile().id;
  const { id, storeId, status, version, submitterName, submittedAt, decidedAt, claim } =
    application;
  const { name, photoPaths } = application.snapshot;
  const waitingTime = formatHours(
    getWaitingHours(submittedAt, decidedAt ? Date.parse(decidedAt) : nowMs),
  );
  const submissionTime = formatDateTime(submittedAt, nowMs);
  const rowProps = {
    title: name,
    subtitle: joinDetails(
      submitterName,
      decidedAt ? `submitted ${submissionTime}` : submissionTime,
      version > 1 && `version ${version}`,
      decidedAt && preventWrapping(`waited ${waitingTime}`),
    ),
    isTruncated: false,
    leading: <Avatar id={storeId} name={name} imagePath={photoPaths[0]} />,
    onPress: () => router.navigate(`/approvals/${id}`),
  };

  if (decidedAt) {
    return (
      <ListRow
        {...rowProps}
        note={`Decided ${formatDateTime(decidedAt, nowMs)}`}
        chips={<ApplicationStatusChip status={status} />}
      />
    );
  }
  const isClaimed = claim && claim.approverId !== userId && Date.parse(claim.expiresAt) > nowMs;
  const claimText = isClaimed ? `${claim.approverName} is reviewing` : null;
  if (isOverdue(submittedAt, nowMs)) {
    return (
      <ListRow
        {...rowProps}
        titleColor="error"
        note={joinDetails("Overdue", claimText)}
        noteColor="error"
        trailing={<StatusChip label={waitingTime} variant="error" />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      note={claimText}
      noteColor="info"
      trailing={<StatusChip label={waitingTime} />}
    />
  );
}

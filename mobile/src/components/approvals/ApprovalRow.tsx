import { getWaitingHours, isOverdue, type Application } from "@awning/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { formatDateTime, formatHours } from "../../lib/format-date";
import { joinDetails } from "../../lib/format-text";
import { Avatar } from "../ui/Avatar";
import { ListRow } from "../ui/ListRow";
import { ApplicationStatusChip, StatusChip } from "../ui/StatusChip";

interface ApprovalRowProps {
  application: Application;
  nowMs: number;
}

export function ApprovalRow({ application, nowMs }: ApprovalRowProps): ReactElement {
  const { id, storeId, status, version, submitterName, submittedAt, decidedAt } = application;
  const { name, photoPaths } = application.snapshot;
  const waitingTime = formatHours(
    getWaitingHours(submittedAt, decidedAt ? Date.parse(decidedAt) : nowMs),
  );
  const versionText = version > 1 && `version ${version}`;
  const rowProps = {
    title: name,
    subtitle: joinDetails(
      submitterName,
      formatDateTime(submittedAt, nowMs),
      !decidedAt && versionText,
    ),
    leading: <Avatar id={storeId} name={name} imagePath={photoPaths[0]} />,
    onPress: () => router.navigate(`/approvals/${id}`),
  };

  if (decidedAt) {
    return (
      <ListRow
        {...rowProps}
        note={joinDetails(`Waited ${waitingTime}`, versionText)}
        chips={<ApplicationStatusChip status={status} />}
      />
    );
  }
  if (isOverdue(submittedAt, nowMs)) {
    return (
      <ListRow
        {...rowProps}
        titleColor="error"
        note="Overdue"
        noteColor="error"
        trailing={<StatusChip label={waitingTime} variant="error" />}
      />
    );
  }
  return <ListRow {...rowProps} trailing={<StatusChip label={waitingTime} />} />;
}

import type { RankingEntry } from "@awning/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useProfile } from "../../hooks/useProfile";
import { formatAverageHours, NO_VALUE } from "../../lib/format-metrics";
import { formatCount, joinDetails } from "../../lib/format-text";
import { AppText } from "../ui/AppText";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { StatusChip } from "../ui/StatusChip";

function RankingRow({ entry, isOwn }: { entry: RankingEntry; isOwn: boolean }): ReactElement {
  const { rank, name, approvals, averageApprovalHours } = entry;
  const averageText =
    averageApprovalHours === null ? null : `${formatAverageHours(averageApprovalHours)} on average`;
  const isRanked = approvals > 0;
  const label = joinDetails(
    isRanked && `Rank ${rank}`,
    name,
    isOwn && "You",
    formatCount(approvals, "approval"),
    averageText,
  );
  return (
    <View accessible role="listitem" aria-label={label}>
      <ListRow
        title={name}
        subtitle={averageText ?? "No approvals"}
        highlight={isOwn ? "own" : undefined}
        leading={
          <AppText variant="rowTitle" color={isOwn ? "brand" : "secondary"} style={styles.rank}>
            {isRanked ? rank : NO_VALUE}
          </AppText>
        }
        chips={isOwn && <StatusChip label="You" variant="brand" />}
        trailing={<AppText variant="heading">{approvals}</AppText>}
      />
    </View>
  );
}

export function RankingSection({ ranking }: { ranking: RankingEntry[] }): ReactElement {
  const userId = useProfile().id;
  return (
    <Section title="Team ranking" detail="by approvals">
      <View role="list" aria-label="Team ranking">
        <RowGroup>
          {ranking.map((entry) => (
            <RankingRow key={entry.userId} entry={entry} isOwn={entry.userId === userId} />
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 24, textAlign: "center" } });

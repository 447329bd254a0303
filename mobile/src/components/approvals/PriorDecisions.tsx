import type { Application } from "@awning/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useNow } from "../../hooks/useNow";
import { formatDateTime } from "../../lib/format-date";
import { joinDetails } from "../../lib/format-text";
import { SPACING } from "../../theme/dimensions";
import { InsetPanel } from "../store-detail/InsetPanel";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { ApplicationStatusChip } from "../ui/StatusChip";

/** Each row opens what was submitted in that version. */
export function PriorDecisions({ applications }: { applications: Application[] }): ReactElement {
  const nowMs = useNow();
  return (
    <Section title="Prior decisions">
      <RowGroup>
        {applications.map(
          ({ id, version, status, reason, approverName, decidedAt, submittedAt }) => (
            <View key={id}>
              <ListRow
                title={`Version ${version}`}
                subtitle={
                  decidedAt
                    ? joinDetails(approverName, formatDateTime(decidedAt, nowMs))
                    : `Submitted ${formatDateTime(submittedAt, nowMs)}`
                }
                chips={<ApplicationStatusChip status={status} />}
                trailing={<Icon name="chevron-right" size={18} color="tertiary" />}
                onPress={() => router.navigate(`/applications/${id}`)}
              />
              {reason ? (
                <View style={styles.reason}>
                  <InsetPanel>
                    <AppText selectable>{reason}</AppText>
                  </InsetPanel>
                </View>
              ) : null}
            </View>
          ),
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

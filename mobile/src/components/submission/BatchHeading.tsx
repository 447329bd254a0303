import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/dimensions";
import { DisabledReason } from "../ui/DisabledReason";
import { type SectionAction, SectionHeading } from "../ui/SectionHeading";

interface BatchHeadingProps {
  title: string;
  action: SectionAction;
  /** Shown while `action` is disabled. */
  disabledReason: string;
}

/** Heads a list with the action that opens its batch sheet. */
export function BatchHeading({ title, action, disabledReason }: BatchHeadingProps): ReactElement {
  return (
    <>
      <SectionHeading title={title} action={action} />
      {action.isDisabled && (
        <View style={styles.reason}>
          <DisabledReason>{disabledReason}</DisabledReason>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});

import type { StoreFields } from "@awning/contract";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "../../theme/dimensions";
import { AppText } from "../ui/AppText";

interface ViewerCaptionProps extends Pick<ViewProps, "onLayout"> {
  fields: StoreFields;
}

/** The typed values that a photo of the shopfront or the licence should agree with. */
export function ViewerCaption({ fields, onLayout }: ViewerCaptionProps): ReactElement {
  return (
    <View accessible onLayout={onLayout} style={styles.caption}>
      <AppText variant="rowTitle" color="white" numberOfLines={3}>
        {fields.name}
      </AppText>
      <AppText color="white" numberOfLines={4}>
        {fields.address}
      </AppText>
      <AppText color="white">
        {fields.licenceNo ? `Licence ${fields.licenceNo}` : "No licence number"}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ caption: { alignSelf: "stretch", paddingTop: SPACING.sm } });

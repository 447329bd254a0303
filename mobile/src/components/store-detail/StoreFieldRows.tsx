import type { StoreFieldName, StoreFields } from "@awning/contract";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { openDialer } from "../../hooks/external-links";
import { formatFieldValue, SHORT_FIELD_LABELS } from "../../lib/stores/field-labels";
import { useTintStyles } from "../../theme/color-styles";
import { DetailRow } from "../ui/DetailRow";
import type { IconName } from "../ui/Icon";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import type { FlagProps } from "./flag-props";

/** The name is the screen's heading. */
type RowFieldName = Exclude<StoreFieldName, "name">;

/** In row order. */
const ROW_ICONS: Record<RowFieldName, IconName> = {
  contactName: "user",
  contactPhone: "phone",
  address: "map-pin",
  district: "map",
  category: "tag",
  licenceNo: "file-text",
};
const ROW_FIELD_NAMES = Object.keys(ROW_ICONS) as RowFieldName[];

interface StoreFieldRowsProps extends FlagProps {
  fields: StoreFields;
  maxRowCount?: number;
  /** A further `DetailRow`. */
  children?: ReactNode;
}

export function StoreFieldRows({
  fields,
  flagItems,
  setFieldView,
  maxRowCount = Infinity,
  children,
}: StoreFieldRowsProps): ReactElement {
  const tintStyles = useTintStyles();

  function renderRow(fieldName: RowFieldName): ReactElement {
    const flagItem = flagItems?.find(({ target }) => target === fieldName);
    const rowProps = {
      label: SHORT_FIELD_LABELS[fieldName],
      value: formatFieldValue(fieldName, fields[fieldName]),
      onPress: fieldName === "contactPhone" ? () => openDialer(fields.contactPhone) : undefined,
    };
    if (!flagItem) return <DetailRow key={fieldName} {...rowProps} icon={ROW_ICONS[fieldName]} />;
    const { isChanged } = flagItem;
    return (
      <View
        key={fieldName}
        ref={(view) => setFieldView?.(fieldName, view)}
        collapsable={false}
        style={!isChanged && tintStyles.info}
      >
        <DetailRow
          {...rowProps}
          icon={isChanged ? "check" : "flag"}
          labelColor={isChanged ? "success" : "info"}
        />
      </View>
    );
  }

  return (
    <Section title="Details">
      <RowGroup>
        {ROW_FIELD_NAMES.slice(0, maxRowCount).map(renderRow)}
        {maxRowCount > ROW_FIELD_NAMES.length && children}
      </RowGroup>
    </Section>
  );
}

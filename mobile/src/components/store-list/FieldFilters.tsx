import { STORE_FIELD_LABELS } from "@awning/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { compareNames } from "../../lib/name-order";
import { FILTERED_FIELD_NAMES } from "../../lib/stores/filter";
import { SPACING } from "../../theme/dimensions";
import { SelectField } from "../ui/SelectField";
import type { StoreFilterProps } from "./StatusFilterChips";

interface FieldFiltersProps extends Pick<StoreFilterProps, "filter" | "onChange"> {
  /** Returns the values to offer, in any order and possibly repeated. */
  getValues: (fieldName: (typeof FILTERED_FIELD_NAMES)[number]) => string[] | undefined;
}

export function FieldFilters({ getValues, filter, onChange }: FieldFiltersProps): ReactElement {
  return (
    <View style={styles.fields}>
      {FILTERED_FIELD_NAMES.map((fieldName) => (
        <SelectField
          key={fieldName}
          variant="filter"
          label={STORE_FIELD_LABELS[fieldName]}
          options={[
            { value: "", label: "All" },
            ...[...new Set(getValues(fieldName))].sort(compareNames),
          ]}
          value={filter[fieldName]}
          onChange={(value) => onChange({ ...filter, [fieldName]: value })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.sm } });

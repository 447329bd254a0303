import { STORE_FIELD_LABELS, type StoreFields } from "@awning/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { compareNames } from "../../lib/name-order";
import { FILTERED_FIELD_NAMES } from "../../lib/stores/filter";
import { SPACING } from "../../theme/dimensions";
import { SelectField } from "../ui/SelectField";
import type { StoreFilterProps } from "./StatusFilterChips";

interface FieldFiltersProps extends Pick<StoreFilterProps, "filter" | "onChange"> {
  /** Only the districts and categories of these stores are offered. */
  stores: readonly StoreFields[];
}

export function FieldFilters({ stores, filter, onChange }: FieldFiltersProps): ReactElement {
  return (
    <View style={styles.fields}>
      {FILTERED_FIELD_NAMES.map((fieldName) => (
        <SelectField
          key={fieldName}
          variant="filter"
          label={STORE_FIELD_LABELS[fieldName]}
          options={[
            { value: "", label: "All" },
            ...[...new Set(stores.map((store) => store[fieldName]))].sort(compareNames),
          ]}
          value={filter[fieldName]}
          onChange={(value) => onChange({ ...filter, [fieldName]: value })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.sm } });

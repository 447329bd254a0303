import type { StoreFieldName, StoreFields } from "@awning/contract";
import type { ReactElement, ReactNode } from "react";
import { openDialer } from "../../hooks/external-links";
import { formatFieldValue } from "../../lib/stores/field-labels";
import { DetailRow } from "../ui/DetailRow";
import type { IconName } from "../ui/Icon";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";

const ROWS: { fieldName: StoreFieldName; icon: IconName; label: string }[] = [
  { fieldName: "contactName", icon: "user", label: "Contact" },
  { fieldName: "contactPhone", icon: "phone", label: "Phone" },
  { fieldName: "address", icon: "map-pin", label: "Address" },
  { fieldName: "district", icon: "map", label: "District" },
  { fieldName: "category", icon: "tag", label: "Category" },
  { fieldName: "licenceNo", icon: "file-text", label: "Licence" },
];

interface StoreFieldRowsProps {
  fields: StoreFields;
  /** Further `DetailRow` elements. */
  children?: ReactNode;
}

export function StoreFieldRows({ fields, children }: StoreFieldRowsProps): ReactElement {
  return (
    <Section title="Details">
      <RowGroup>
        {ROWS.map(({ fieldName, icon, label }) => (
          <DetailRow
            key={fieldName}
            icon={icon}
            label={label}
            value={formatFieldValue(fieldName, fields[fieldName])}
            onPress={
              fieldName === "contactPhone" ? () => openDialer(fields.contactPhone) : undefined
            }
          />
        ))}
        {children}
      </RowGroup>
    </Section>
  );
}

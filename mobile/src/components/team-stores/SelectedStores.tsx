import type { StoreSummary } from "@awning/contract";
import { type ReactElement, useState } from "react";
import { joinDetails } from "../../lib/format-text";
import { shortenAddress } from "../../lib/stores/field-labels";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";

const PAGE_ROW_COUNT = 25;

interface SelectedStoresProps {
  stores: StoreSummary[];
  isDisabled: boolean;
  onDeselect: (storeIds: string[]) => void;
}

/** Names the selected stores, which the current filter may hide. */
export function SelectedStores({
  stores,
  isDisabled,
  onDeselect,
}: SelectedStoresProps): ReactElement {
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  return (
    <RowGroup>
      {stores.slice(0, rowCount).map(({ id, name, ownerName, address }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={joinDetails(ownerName, shortenAddress(address))}
          isTruncated={false}
          trailing={
            <IconButton
              variant="plain"
              icon="x"
              label={`Deselect ${name}`}
              isDisabled={isDisabled}
              onPress={() => onDeselect([id])}
            />
          }
        />
      ))}
      {stores.length > rowCount && (
        <ListRow
          title={`${stores.length - rowCount} more`}
          titleColor="brand"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </RowGroup>
  );
}

import type { ReactElement } from "react";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

export function NoTasksRow(textProps: { title: string; subtitle: string }): ReactElement {
  return <ListRow {...textProps} leading={<IconTile icon="check" variant="success" />} />;
}

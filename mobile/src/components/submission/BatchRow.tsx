import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { StoreListItem } from "../../sync/drafts/store-view";
import type { ForegroundColor } from "../../theme/colors";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { CheckMark } from "../ui/CheckMark";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { Spinner } from "../ui/Spinner";

const STATE_MARKS = {
  checked: <CheckMark isChecked />,
  unchecked: <CheckMark isChecked={false} />,
  uploading: <Icon name="upload-cloud" color="secondary" />,
  unavailable: <Icon name="minus" color="secondary" />,
  running: <Spinner />,
  succeeded: <Icon name="check-circle" size={22} color="success" />,
};

/** Flat, because the list compares a row's props shallowly. */
export interface BatchItem {
  store: StoreListItem;
  state: keyof typeof STATE_MARKS;
  subtitle: string;
  note?: string;
  noteColor?: ForegroundColor;
}

export function isItemSelectable({ state }: BatchItem): boolean {
  return state === "checked" || state === "unchecked";
}

interface BatchRowProps extends BatchItem {
  /** Undefined while the selection cannot change. */
  onCheck?: (storeIds: string[], isChecked: boolean) => void;
}

export function BatchRow({ onCheck, ...item }: BatchRowProps): ReactElement {
  const { store, state, subtitle, note, noteColor = "secondary" } = item;
  const isChecked = state === "checked";
  return (
    <ListRow
      title={store.name}
      titleColor={state === "uploading" || state === "unavailable" ? "secondary" : "primary"}
      // The row's own third line is truncated, which could hide a concern.
      subtitle={
        <>
          {subtitle}
          {note ? <AppText variant="label" color={noteColor}>{`\n${note}`}</AppText> : null}
        </>
      }
      isTruncated={false}
      leading={
        <>
          <View style={styles.mark}>{STATE_MARKS[state]}</View>
          <Avatar id={store.id} name={store.name} imagePath={store.coverPhotoPath} />
        </>
      }
      trailing={null}
      {...(onCheck &&
        isItemSelectable(item) && { isChecked, onPress: () => onCheck([store.id], !isChecked) })}
    />
  );
}

const styles = StyleSheet.create({ mark: { width: 24, alignItems: "center" } });

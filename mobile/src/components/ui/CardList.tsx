import type { ReactElement, Ref } from "react";
import { FlatList, type FlatListProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePlatformUi } from "../../adapters/platform-ui";
import { useRefreshControl } from "../../hooks/ui/useRefreshControl";
import { SIZES } from "../../theme/dimensions";
import { CardCell } from "./CardCell";
import { SectionHeading } from "./SectionHeading";

/** About one screen of rows. */
const INITIAL_CELL_COUNT = 12;
/** The default of 21 would render over a hundred rows for each keystroke of a search. */
const WINDOW_SCREEN_COUNT = 5;

export interface CardListSection<Item> {
  /** Unique within the list. Without it the section has no heading. */
  title?: string;
  detail?: string | number;
  items: readonly Item[];
}

type Cell<Item> =
  | { type: "heading"; key: string; title: string; detail?: string | number }
  | { type: "row"; key: string; item: Item; isFirst: boolean; isLast: boolean };

export type CardListRef<Item> = FlatList<Cell<Item>>;

type ManagedProp =
  "data" | "renderItem" | "keyExtractor" | "onRefresh" | "maintainVisibleContentPosition";

interface CardListProps<Item> extends Omit<FlatListProps<Cell<Item>>, ManagedProp> {
  /** A section without items is omitted. */
  sections: readonly CardListSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  onRefresh?: () => Promise<unknown>;
  /** Keeps the visible rows in place when rows are inserted above them. */
  isPositionAnchored?: boolean;
  ref?: Ref<CardListRef<Item>>;
}

function createCells<Item>(
  { title, detail, items }: CardListSection<Item>,
  getKey: (item: Item) => string,
): Cell<Item>[] {
  const rowCells = items.map<Cell<Item>>((item, index) => ({
    type: "row",
    key: getKey(item),
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  if (title === undefined || items.length === 0) return rowCells;
  return [{ type: "heading", key: `heading:${title}`, title, detail }, ...rowCells];
}

/** A virtualised list that draws each section as one card. It includes the screen's gutter. */
export function CardList<Item>({
  sections,
  getKey,
  renderRow,
  onRefresh,
  isPositionAnchored,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const { scrollViewProps } = usePlatformUi();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  function renderCell({ item: cell }: { item: Cell<Item> }): ReactElement {
    if (cell.type === "heading") return <SectionHeading title={cell.title} detail={cell.detail} />;
    return (
      <CardCell isFirst={cell.isFirst} isLast={cell.isLast}>
        {renderRow(cell.item)}
      </CardCell>
    );
  }

  return (
    <FlatList
      {...scrollViewProps}
      data={sections.flatMap((section) => createCells(section, getKey))}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      refreshControl={refreshControl}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
      // Android's default is true, which React Native documents as a cause of missing content.
      removeClippedSubviews={false}
      contentContainerStyle={{ paddingHorizontal: SIZES.gutter, paddingBottom: insets.bottom }}
      {...listProps}
      maintainVisibleContentPosition={isPositionAnchored ? { minIndexForVisible: 0 } : undefined}
    />
  );
}

import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useRefreshControl } from "../../hooks/ui/useRefreshControl";
import { SIZES } from "../../theme/dimensions";
import { CardCell } from "./CardCell";
import { SCROLL_VIEW_PROPS } from "./scroll-view-props";
import { SectionHeading } from "./SectionHeading";

export interface CardListSection<Item> {
  /** Unique within the list. Without it the section has no heading. */
  title?: string;
  detail?: string | number;
  items: readonly Item[];
}

type Cell<Item> =
  | { type: "heading"; key: string; title: string; detail?: string | number }
  | { type: "row"; key: string; item: Item; isFirst: boolean; isLast: boolean };

export type CardListRef<Item> = FlashListRef<Cell<Item>>;

type ManagedProp = "data" | "renderItem" | "keyExtractor" | "getItemType" | "onRefresh";

interface CardListProps<Item> extends Omit<FlashListProps<Cell<Item>>, ManagedProp> {
  /** A section without items is omitted. */
  sections: readonly CardListSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  onRefresh?: () => Promise<unknown>;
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

/**
 * A virtualised list that draws each section as one card. It includes the screen's gutter.
 * `sections` must not change in a transition or through `useDeferredValue`: FlashList mutates its
 * layout while rendering, and reads past the end of its data after an interrupted render.
 */
export function CardList<Item>({
  sections,
  getKey,
  renderRow,
  onRefresh,
  ...listProps
}: CardListProps<Item>): ReactElement {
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
    <FlashList
      {...SCROLL_VIEW_PROPS}
      data={sections.flatMap((section) => createCells(section, getKey))}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      refreshControl={refreshControl}
      // The default on phones. The browser's is 500, which renders more rows per keystroke.
      drawDistance={250}
      // By default the list anchors to a visible row, which hides rows that a filter adds above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SIZES.gutter, paddingBottom: insets.bottom }}
      {...listProps}
    />
  );
}

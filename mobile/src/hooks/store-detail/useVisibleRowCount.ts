import type { StoreSummary } from "@awning/contract";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES } from "../../theme/dimensions";

/** Lower bounds. `fixedBlocks` are the header, the name, the status headline and one heading. */
const MIN_HEIGHTS = {
  fixedBlocks: 264,
  photoHeading: 48,
  statusNote: 52,
  changeSection: 110,
  actionBar: 76,
};
const PHOTO_COLUMN_COUNT = 3;

/** Returns an upper bound for the rows of Store Detail's "Details" that show without scrolling. */
export function useVisibleRowCount(store: StoreSummary, hasActionBar: boolean): number {
  const { width, height } = useWindowDimensions();
  const gridWidth = Math.min(width, SIZES.maxContentWidth) - 2 * SIZES.gutter;
  const occupiedHeight =
    useSafeAreaInsets().top +
    MIN_HEIGHTS.fixedBlocks +
    (store.latestApplication ? MIN_HEIGHTS.statusNote : 0) +
    (store.hasUnapprovedChanges ? MIN_HEIGHTS.changeSection : 0) +
    (store.photoCount > 0 ? MIN_HEIGHTS.photoHeading : 0) +
    (Math.ceil(store.photoCount / PHOTO_COLUMN_COUNT) * gridWidth) / PHOTO_COLUMN_COUNT +
    (hasActionBar ? MIN_HEIGHTS.actionBar : 0);
  return Math.max(0, Math.ceil((height - occupiedHeight) / SIZES.detailRow));
}

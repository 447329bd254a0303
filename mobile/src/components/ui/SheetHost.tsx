import { type PropsWithChildren, type ReactElement, useReducer } from "react";
import { StyleSheet, View } from "react-native";
import { InertView } from "./InertView";
import { reduceSheets, SheetDispatchContext } from "./sheet-context";
import { SheetOverlay } from "./SheetOverlay";

/** Draws the open `BottomSheet`s of its descendants above `children`, the latest on top. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheets, dispatch] = useReducer(reduceSheets, []);
  const topSheet = sheets.findLast((sheet) => !sheet.isClosing);
  return (
    <SheetDispatchContext value={dispatch}>
      <View style={styles.host}>
        <InertView isInert={topSheet !== undefined} style={styles.content}>
          {children}
        </InertView>
        {sheets.map((sheet) => (
          <SheetOverlay
            key={sheet.id}
            sheet={sheet}
            isTop={sheet === topSheet}
            onExited={() => dispatch({ type: "remove", id: sheet.id })}
          />
        ))}
      </View>
    </SheetDispatchContext>
  );
}

const styles = StyleSheet.create({ host: { flex: 1, overflow: "hidden" }, content: { flex: 1 } });

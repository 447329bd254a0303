import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../theme/dimensions";
import { Card } from "./Card";
import { Separator } from "./Separator";

/** A card with a separator between its direct children. For a long list, use `CardList`. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter((child) => isValidElement(child));
  return (
    <Card style={styles.card}>
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  rows: { borderRadius: RADII.card, overflow: "hidden" },
});

import type { Article } from "@awning/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "../../lib/format-text";
import { groupItems } from "../../lib/group-items";
import { compareNames } from "../../lib/name-order";
import { SPACING } from "../../theme/dimensions";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeading } from "../ui/SectionHeading";

function openCategory(name: string): void {
  router.navigate({ pathname: "/knowledge-base/category", params: { name } });
}

export function CategorySection({ articles }: { articles: Article[] }): ReactElement {
  const categories = groupItems(articles, (article) => article.category).sort((left, right) =>
    compareNames(left.title, right.title),
  );
  return (
    <View style={styles.section}>
      <SectionHeading title="Categories" />
      <RowGroup>
        {categories.map(({ title, items }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={formatCount(items.length, "article")}
            leading={<IconTile icon="folder" />}
            onPress={() => openCategory(title)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingBottom: SPACING.lg } });

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ArticleList } from "../../../src/components/articles/ArticleList";
import { Screen } from "../../../src/components/ui/Screen";
import { ScreenHeader } from "../../../src/components/ui/ScreenHeader";

export default function ArticleCategoryScreen(): ReactElement {
  const { name } = useLocalSearchParams<{ name: string }>();
  return (
    <Screen header={<ScreenHeader title={name} />}>
      <ArticleList category={name} />
    </Screen>
  );
}

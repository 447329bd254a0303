import type { ReactElement } from "react";
import { ArticleList } from "../../../src/components/articles/ArticleList";
import { Screen } from "../../../src/components/ui/Screen";
import { ScreenHeader } from "../../../src/components/ui/ScreenHeader";

export default function KnowledgeBaseScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Knowledge Base" />}>
      <ArticleList />
    </Screen>
  );
}

import type { Article } from "@awning/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useNow } from "../../hooks/useNow";
import { formatDay } from "../../lib/format-date";
import { joinDetails } from "../../lib/format-text";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

const KIND_APPEARANCES = {
  richtext: { label: "Article", icon: "file-text", variant: "info" },
  pdf: { label: "PDF", icon: "file", variant: "rose" },
} as const;

interface ArticleRowProps {
  article: Article;
  isCategoryShown: boolean;
}

export function ArticleRow({ article, isCategoryShown }: ArticleRowProps): ReactElement {
  const { label, icon, variant } = KIND_APPEARANCES[article.kind];
  const publicationDay = formatDay(article.publishedAt, useNow());
  return (
    <ListRow
      title={article.title}
      subtitle={joinDetails(label, isCategoryShown && article.category, publicationDay)}
      leading={<IconTile icon={icon} variant={variant} />}
      onPress={() => router.navigate(`/knowledge-base/${article.id}`)}
    />
  );
}

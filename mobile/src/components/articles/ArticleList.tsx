import type { Article } from "@awning/contract";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { getArticleListQueryOptions } from "../../api/articles";
import { useApiClient } from "../../hooks/useApiClient";
import type { CardListSection } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { SearchableList } from "../ui/SearchableList";
import { ArticleRow } from "./ArticleRow";
import { CategorySection } from "./CategorySection";

const LATEST_ARTICLE_COUNT = 3;

function getSearchValues(article: Article): string[] {
  return [article.title];
}

/** Lists the articles of `category`. Without one it lists the categories and searches them all. */
export function ArticleList({ category }: { category?: string }): ReactElement {
  const isOverview = category === undefined;
  const query = useQuery({
    ...getArticleListQueryOptions(useApiClient()),
    select: ({ items }) => ({
      items: items.filter((article) => isOverview || article.category === category),
    }),
  });

  function createSections(articles: Article[], isSearching: boolean): CardListSection<Article>[] {
    return isOverview && !isSearching
      ? [{ title: "Latest", items: articles.slice(0, LATEST_ARTICLE_COUNT) }]
      : [{ title: "Articles", detail: articles.length, items: articles }];
  }

  return (
    <SearchableList
      query={query}
      searchLabel={isOverview ? "Search articles" : "Search this category"}
      searchPlaceholder="Search by title"
      getSearchValues={getSearchValues}
      createSections={createSections}
      renderRow={(article) => <ArticleRow article={article} isCategoryShown={isOverview} />}
      renderHeader={isOverview ? (articles) => <CategorySection articles={articles} /> : undefined}
      emptyState={
        <EmptyState
          icon="book-open"
          title="No articles yet"
          message="Guides appear here when your administrator publishes them."
        />
      }
    />
  );
}

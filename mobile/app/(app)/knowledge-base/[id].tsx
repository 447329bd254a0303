import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { hasErrorCode } from "../../../src/api/api-error";
import { getArticleQueryOptions } from "../../../src/api/articles";
import { ArticleFailureState } from "../../../src/components/articles/ArticleFailureState";
import { LoadingState } from "../../../src/components/articles/LoadingState";
import { PdfScreen } from "../../../src/components/articles/PdfScreen";
import { RichTextView } from "../../../src/components/articles/RichTextView";
import { QueryState } from "../../../src/components/ui/QueryState";
import { Screen } from "../../../src/components/ui/Screen";
import { ScreenHeader } from "../../../src/components/ui/ScreenHeader";
import { useApiClient } from "../../../src/hooks/useApiClient";

export default function ArticleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getArticleQueryOptions(useApiClient(), id));
  const article = query.data;
  const isNotFound = hasErrorCode(query.error, "NOT_FOUND", "VALIDATION_FAILED");

  if (article?.fileUrl && !isNotFound) {
    return <PdfScreen key={article.fileVersion} title={article.title} filePath={article.fileUrl} />;
  }

  function renderContent(): ReactElement {
    if (isNotFound) return <ArticleFailureState failure="notFound" />;
    if (query.isPending) return <LoadingState message="Opening the article" />;
    return <QueryState query={query}>{(data) => <RichTextView article={data} />}</QueryState>;
  }

  return <Screen header={<ScreenHeader title={article?.category} />}>{renderContent()}</Screen>;
}

import type { Article } from "@awning/contract";
import { type ReactElement, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAdapters } from "../../adapters/adapters";
import { openArticleLink } from "../../hooks/articles/article-links";
import { useTheme } from "../../theme/theme";
import { EmptyState } from "../ui/EmptyState";
import { createArticleHtml } from "./article-html";

export function RichTextView({ article }: { article: Article }): ReactElement {
  const { DocumentView } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const bottomInset = useSafeAreaInsets().bottom;

  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle"
        variant="error"
        title="Couldn't show this article"
        message="Your phone may be low on memory."
        action={{ label: "Try again", onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <DocumentView
      title={article.title}
      source={{ html: createArticleHtml(article, { theme, fontScale, bottomInset }) }}
      onLinkPress={openArticleLink}
      onError={() => setHasFailed(true)}
    />
  );
}

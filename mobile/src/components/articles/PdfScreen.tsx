import { PDF_VIEWER_PATH } from "@awning/contract";
import { type ReactElement, useRef } from "react";
import { View } from "react-native";
import { useAdapters } from "../../adapters/adapters";
import type { DocumentViewHandle } from "../../adapters/document-view";
import { getApiUrl } from "../../api/api-url";
import { openArticleLink } from "../../hooks/articles/article-links";
import { usePdfViewer } from "../../hooks/articles/usePdfViewer";
import { joinDetails } from "../../lib/format-text";
import { createThemedStyles } from "../../theme/theme";
import { InertView } from "../ui/InertView";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ArticleFailureState } from "./ArticleFailureState";
import { LoadingState } from "./LoadingState";
import { PdfToolbar } from "./PdfToolbar";

export function PdfScreen({ title, filePath }: { title: string; filePath: string }): ReactElement {
  const styles = useStyles();
  const { DocumentView } = useAdapters();
  const viewRef = useRef<DocumentViewHandle>(null);
  const { state, ...viewer } = usePdfViewer(viewRef, filePath);

  const toolbar = state.status === "open" && (
    <PdfToolbar position={state} onPageChange={viewer.setPage} onZoomChange={viewer.setZoom} />
  );
  return (
    <Screen header={<ScreenHeader title={title} />} footer={toolbar}>
      <View style={styles.fill}>
        <InertView isInert={state.status !== "open"} style={styles.fill}>
          <DocumentView
            key={viewer.attemptIndex}
            ref={viewRef}
            title={title}
            source={{ uri: getApiUrl(PDF_VIEWER_PATH) }}
            onLinkPress={openArticleLink}
            onMessage={viewer.handleMessage}
            onError={viewer.handleViewError}
          />
        </InertView>
        {state.status !== "open" && (
          <View style={styles.overlay}>
            {state.status === "failed" ? (
              <ArticleFailureState failure={state.failure} onRetry={viewer.retryLoading} />
            ) : (
              <LoadingState
                message={joinDetails(
                  "Opening the PDF",
                  state.percentage > 0 && `${state.percentage}%`,
                )}
              />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  // The view keeps its size under the overlay: pdf.js renders only the pages that are in view.
  overlay: { position: "absolute", inset: 0, backgroundColor: colors.background },
}));

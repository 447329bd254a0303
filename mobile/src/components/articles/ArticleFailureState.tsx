import type { ComponentProps, ReactElement } from "react";
import { ScrollView } from "react-native";
import { getErrorCodeMessage } from "../../api/error-messages";
import type { ArticleFailure } from "../../hooks/articles/usePdfViewer";
import { navigateBack } from "../../lib/navigation";
import { EmptyState } from "../ui/EmptyState";

const BACK_ACTION = { label: "Go back", onPress: navigateBack };

const CONTENT_BY_FAILURE: Record<ArticleFailure, ComponentProps<typeof EmptyState>> = {
  unreadable: {
    icon: "alert-triangle",
    variant: "error",
    title: "This PDF can't be read",
    message: "The file is damaged. Ask your administrator to upload it again.",
    action: BACK_ACTION,
  },
  passwordProtected: {
    icon: "lock",
    variant: "warning",
    title: "This PDF is password-protected",
    message: "Ask your administrator to upload a copy without a password.",
    action: BACK_ACTION,
  },
  notFound: {
    icon: "file-minus",
    variant: "neutral",
    title: "This article was removed",
    message: "Ask your administrator if you still need it.",
    action: BACK_ACTION,
  },
  outdatedWebView: {
    icon: "download",
    variant: "warning",
    title: "Update Android System WebView",
    message: "Awning needs it to show PDFs. Update it in your app store, then open this PDF again.",
    action: BACK_ACTION,
  },
  offline: {
    icon: "wifi-off",
    variant: "neutral",
    title: "You're offline",
    message: "A PDF needs a connection. This one will open when you're back online.",
  },
  networkError: {
    icon: "alert-circle",
    variant: "error",
    title: "Couldn't load this PDF",
    message: "Check your connection and try again.",
  },
  serverError: {
    icon: "alert-circle",
    variant: "error",
    title: "Couldn't load this PDF",
    message: getErrorCodeMessage("INTERNAL_ERROR"),
  },
};

interface ArticleFailureStateProps {
  failure: ArticleFailure;
  /** Offered unless `failure` is permanent. */
  onRetry?: () => unknown;
}

export function ArticleFailureState({ failure, onRetry }: ArticleFailureStateProps): ReactElement {
  return (
    <ScrollView>
      <EmptyState
        action={onRetry && { label: "Try again", onPress: onRetry }}
        {...CONTENT_BY_FAILURE[failure]}
      />
    </ScrollView>
  );
}

import type { ReactElement, ReactNode } from "react";
import { AppText } from "../ui/AppText";
import { SummaryPanel } from "../ui/SummaryCard";

export function SummaryHeadline({ label, title }: { label: string; title: string }): ReactElement {
  return (
    <SummaryPanel variant="headline">
      <AppText variant="label" color="onSummarySecondary">
        {label}
      </AppText>
      <AppText
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="entityName"
        color="onSummary"
      >
        {title}
      </AppText>
    </SummaryPanel>
  );
}

interface SummaryNoteProps {
  text: string | null;
  caption?: string | null;
  /** Shown between `text` and `caption`. */
  children?: ReactNode;
}

export function SummaryNote({ text, caption, children }: SummaryNoteProps): ReactElement {
  return (
    <SummaryPanel variant="wide">
      {text ? (
        <AppText selectable variant="bodyLarge" color="onSummary">
          {text}
        </AppText>
      ) : null}
      {children}
      {caption ? (
        <AppText variant="label" color="onSummarySecondary">
          {caption}
        </AppText>
      ) : null}
    </SummaryPanel>
  );
}

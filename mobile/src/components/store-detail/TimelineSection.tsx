import { listTimelineItems } from "@awning/contract";
import type { ReactElement } from "react";
import { findLatestApplication } from "../../lib/stores/history";
import type { StoreView } from "../../sync/drafts/store-view";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";
import { SkeletonRows } from "../ui/SkeletonRows";
import { StoreTimeline } from "./StoreTimeline";

interface TimelineSectionProps {
  store: StoreView;
  isFetching: boolean;
}

export function TimelineSection({ store, isFetching }: TimelineSectionProps): ReactElement | null {
  if (!store.isDetailLoaded) {
    return (
      <Section title="Timeline">
        {isFetching ? (
          <SkeletonRows rowCount={2} />
        ) : (
          <Card>
            <AppText color="secondary">The timeline isn't saved on this phone yet.</AppText>
          </Card>
        )}
      </Section>
    );
  }
  const items = listTimelineItems(store);
  if (items.length === 0) return null;
  const isOutdated = store.latestApplication !== null && !findLatestApplication(store);
  return (
    <Section
      title="Timeline"
      detail={isOutdated && !isFetching ? "Latest entries not loaded" : undefined}
    >
      <StoreTimeline items={items} applications={store.applications} />
    </Section>
  );
}

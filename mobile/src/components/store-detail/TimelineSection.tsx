import type { ReactElement } from "react";
import { findLatestApplication } from "../../lib/stores/history";
import type { StoreView } from "../../sync/drafts/store-view";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";
import { SkeletonRows } from "../ui/SkeletonRows";
import { StoreTimeline } from "./StoreTimeline";

export function TimelineSection({
  store,
  isFetching,
}: {
  store: StoreView;
  isFetching: boolean;
}): ReactElement {
  function renderContent(): ReactElement {
    if (store.timeline.length > 0)
      return <StoreTimeline timeline={store.timeline} applications={store.applications} />;
    if (!store.isDetailLoaded && isFetching) return <SkeletonRows rowCount={2} />;
    return (
      <Card>
        <AppText color="secondary">
          {store.isDetailLoaded
            ? "Submissions and decisions will appear here."
            : "The timeline isn't saved on this phone yet."}
        </AppText>
      </Card>
    );
  }

  const isOutdated =
    store.isDetailLoaded && store.latestApplication !== null && !findLatestApplication(store);
  return (
    <Section
      title="Timeline"
      detail={isOutdated && !isFetching ? "Latest entries not loaded" : undefined}
    >
      {renderContent()}
    </Section>
  );
}

import type { ReactElement } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useNow } from "../../hooks/useNow";
import type { useOwnStores } from "../../hooks/store-list/useOwnStores";
import { formatCount } from "../../lib/format-text";
import { countStores, EMPTY_STORE_FILTER } from "../../lib/stores/filter";
import { openMyStores } from "../../lib/stores/navigation";
import { DataAgeNote } from "../ui/DataAgeNote";
import { InlineNotice } from "../ui/InlineNotice";
import { SummaryCard } from "../ui/SummaryCard";
import { TextButton } from "../ui/TextButton";
import { DownloadProgressNote } from "./DownloadProgressNote";
import { SummaryFigure } from "./SummaryFigure";

export function SalesSummary({
  ownStores,
}: {
  ownStores: ReturnType<typeof useOwnStores>;
}): ReactElement {
  const { stores, isLoaded, syncedAt, error, refetch } = ownStores;
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const counts = isLoaded ? countStores(stores, EMPTY_STORE_FILTER, nowMs) : undefined;
  return (
    <>
      <SummaryCard>
        <SummaryFigure
          variant="headline"
          label="Waiting for approval"
          count={counts?.countByGroup.pending}
          suffix={stores.length > 0 ? `of ${formatCount(stores.length, "store")}` : "stores"}
          onPress={() => openMyStores("pending")}
        />
        <SummaryFigure
          variant="half"
          label="Needs fixing"
          count={counts?.countByGroup.needsFixing}
          onPress={() => openMyStores("needsFixing")}
        />
        <SummaryFigure
          variant="half"
          label="Not submitted"
          count={counts?.countByGroup.none}
          onPress={() => openMyStores("notSubmitted")}
        />
        {isOnline && <DownloadProgressNote />}
      </SummaryCard>
      {error && syncedAt === null && (
        <InlineNotice variant="error" icon="alert-circle" message="Couldn't load your stores.">
          <TextButton label="Try again" onPress={refetch} />
        </InlineNotice>
      )}
      {(error !== null || !isOnline) && syncedAt !== null && (
        <DataAgeNote
          updatedAtMs={syncedAt}
          error={error}
          onRetry={isOnline ? refetch : undefined}
        />
      )}
    </>
  );
}

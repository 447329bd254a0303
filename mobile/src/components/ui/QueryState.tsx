import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { DataAgeNote } from "./DataAgeNote";
import { ErrorState } from "./ErrorState";
import { ScreenBlock } from "./ScreenBlock";
import { SkeletonRows } from "./SkeletonRows";

interface QueryResult<Data> extends Pick<UseQueryResult, "error" | "dataUpdatedAt"> {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
}

/**
 * Chooses between skeleton rows, the error state and `children`. A failure is never
 * shown as empty. Loaded data stays, below a note of its age, while offline or after a failure.
 */
export function QueryState<Data>({
  query,
  isEmpty,
  children,
}: QueryStateProps<Data>): ReactElement {
  const isOnline = useIsOnline();
  const { data, error, dataUpdatedAt } = query;
  const retryQuery = (): Promise<unknown> => query.refetch();
  const errorState = <ErrorState error={error} onRetry={retryQuery} />;

  if (data === undefined) {
    return <ScreenBlock>{error ? errorState : <SkeletonRows />}</ScreenBlock>;
  }

  const hasRefreshFailed = error !== null && isOnline;
  if (hasRefreshFailed && isEmpty?.(data)) return <ScreenBlock>{errorState}</ScreenBlock>;

  // dataUpdatedAt is 0 for placeholder data.
  const isAgeShown = (hasRefreshFailed || !isOnline) && dataUpdatedAt > 0;
  return (
    <>
      {isAgeShown && (
        <ScreenBlock>
          <DataAgeNote
            updatedAtMs={dataUpdatedAt}
            error={error}
            onRetry={hasRefreshFailed ? retryQuery : undefined}
          />
        </ScreenBlock>
      )}
      {children(data)}
    </>
  );
}

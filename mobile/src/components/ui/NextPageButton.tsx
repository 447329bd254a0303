import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { loadNextPage, type PagedQuery } from "../../lib/pagination";
import { SPACING } from "../../theme/dimensions";
import { Button } from "./Button";

interface NextPageButtonProps {
  query: PagedQuery;
  label?: string;
}

/** The header or footer of a paged list, shown while `query` has a next page. */
export function NextPageButton({
  query,
  label = "Show more",
}: NextPageButtonProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="tonal"
      label={label}
      isLoading={query.isFetchingNextPage}
      isDisabled={!isOnline}
      onPress={() => loadNextPage(query)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginBottom: SPACING.lg } });

import { useQueryClient } from "@tanstack/react-query";

/** Returns a function that refetches the queries of the mounted screens. It never rejects. */
export function useRefetchActiveQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: "active" });
}

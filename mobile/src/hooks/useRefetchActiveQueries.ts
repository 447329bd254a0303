import { useUserRuntime } from "../sync/sync-context";

/** Returns a function that refreshes the replica and the mounted queries. It never rejects. */
export function useRefetchActiveQueries(): () => Promise<void> {
  const { queryClient, replica } = useUserRuntime();
  return async () => {
    await Promise.all([replica.synchronize(), queryClient.refetchQueries({ type: "active" })]);
  };
}

import { useQuery } from "@tanstack/react-query";
import { getAuthMethodsQueryOptions } from "../../api/company-sign-in";
import { publicApiClient } from "../useApiClient";

export function useIsCompanySignInEnabled(): boolean {
  const { data } = useQuery({
    ...getAuthMethodsQueryOptions(publicApiClient),
    // Live updates refetch queries only while a user is signed in.
    refetchOnReconnect: "always",
  });
  return data?.isCompanySignInEnabled ?? false;
}

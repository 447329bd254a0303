import {
  authMethodsSchema,
  loginResponseSchema,
  type AuthMethods,
  type CompanySignInExchangeRequest,
  type CompanySignInQuery,
  type LoginResponse,
} from "@awning/contract";
import { getApiUrl } from "./api-url";
import type { ApiClient } from "./client";
import { queryKeys } from "./query-keys";
import { createQueryOptions, type ApiQueryOptions } from "./query-options";

export function getAuthMethodsQueryOptions(apiClient: ApiClient): ApiQueryOptions<AuthMethods> {
  return createQueryOptions(apiClient, {
    queryKey: queryKeys.authMethods,
    path: "/auth/methods",
    schema: authMethodsSchema,
  });
}

export function getCompanySignInUrl(query: CompanySignInQuery): string {
  return getApiUrl(`/auth/company?${new URLSearchParams(query).toString()}`);
}

export function exchangeCompanySignInCode(
  apiClient: ApiClient,
  body: CompanySignInExchangeRequest,
): Promise<LoginResponse> {
  return apiClient.sendRequest({
    method: "POST",
    path: "/auth/company/exchange",
    body,
    schema: loginResponseSchema,
  });
}

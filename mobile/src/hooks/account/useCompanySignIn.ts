import {
  APP_REDIRECT_PATH,
  companySignInResultSchema,
  type CompanySignInResult,
  type LoginResponse,
} from "@awning/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import { AuthSessionError, hasErrorCode } from "../../api/api-error";
import { exchangeCompanySignInCode, getCompanySignInUrl } from "../../api/company-sign-in";
import { checkHealth } from "../../api/config";
import { createPkcePair } from "../../lib/pkce";
import { useSessionManager } from "../../sync/sync-context";
import { publicApiClient } from "../useApiClient";

async function runAuthSession(codeChallenge: string): Promise<CompanySignInResult> {
  const redirectUri = createURL(APP_REDIRECT_PATH);
  const startUrl = getCompanySignInUrl({ redirectUri, codeChallenge });
  const result = await openAuthSessionAsync(startUrl, redirectUri);
  return result.type === "success"
    ? companySignInResultSchema.parse(Object.fromEntries(new URL(result.url).searchParams))
    : { error: "OIDC_CANCELLED" };
}

async function createCompanySession(): Promise<LoginResponse> {
  // Without a connection this reports "No network" instead of opening a browser error page.
  await checkHealth(publicApiClient);
  const { codeVerifier, codeChallenge } = await createPkcePair();
  const result = await runAuthSession(codeChallenge);
  if ("error" in result) throw new AuthSessionError(result.error);
  try {
    return await exchangeCompanySignInCode(publicApiClient, { code: result.code, codeVerifier });
  } catch (error) {
    throw hasErrorCode(error, "INVALID_CREDENTIALS") ? new AuthSessionError("CODE_EXPIRED") : error;
  }
}

export function useCompanySignIn(): UseMutationResult<void, Error, void> {
  const { startSession } = useSessionManager();
  return useMutation({ mutationFn: async () => startSession(await createCompanySession()) });
}

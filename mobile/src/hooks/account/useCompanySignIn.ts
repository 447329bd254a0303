import { APP_REDIRECT_PATH, companySignInResultSchema, type LoginResponse } from "@awning/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import { useEffect } from "react";
import { Platform } from "react-native";
import { AuthSessionError, hasErrorCode } from "../../api/api-error";
import { exchangeCompanySignInCode, getCompanySignInUrl } from "../../api/company-sign-in";
import { checkHealth } from "../../api/config";
import { createPkcePair } from "../../lib/pkce";
import { useReturnLink } from "../../state/return-link";
import type { SessionManager } from "../../sync/session-manager";
import { useSessionManager } from "../../sync/sync-context";
import { publicApiClient } from "../useApiClient";

interface AuthSessionResult {
  returnLink: string;
  codeVerifier: string;
}

async function runAuthSession({ replaceCodeVerifier }: SessionManager): Promise<AuthSessionResult> {
  // Without a connection this reports "No network" instead of opening a browser error page.
  await checkHealth(publicApiClient);
  const { codeVerifier, codeChallenge } = await createPkcePair();
  // Android may terminate the app while the browser is in front.
  await replaceCodeVerifier(codeVerifier);
  const redirectUri = createURL(APP_REDIRECT_PATH);
  const startUrl = getCompanySignInUrl({ redirectUri, codeChallenge });
  // Without Safari's cookies, the next person on this iPhone cannot resume the provider's session.
  const result = await openAuthSessionAsync(startUrl, redirectUri, {
    preferEphemeralSession: true,
  });
  // On Android the session ends whenever the app comes to the front, and the link may still follow.
  if (result.type !== "success" && Platform.OS === "android")
    throw new AuthSessionError("BROWSER_LEFT");
  await replaceCodeVerifier(undefined);
  if (result.type !== "success") throw new AuthSessionError("OIDC_CANCELLED");
  return { returnLink: result.url, codeVerifier };
}

async function redeemReturnLink({
  returnLink,
  codeVerifier,
}: AuthSessionResult): Promise<LoginResponse> {
  const params = Object.fromEntries(new URL(returnLink).searchParams);
  const result = companySignInResultSchema.catch({ error: "OIDC_UNAVAILABLE" }).parse(params);
  if ("error" in result) throw new AuthSessionError(result.error);
  try {
    return await exchangeCompanySignInCode(publicApiClient, { code: result.code, codeVerifier });
  } catch (error) {
    throw hasErrorCode(error, "INVALID_CREDENTIALS") ? new AuthSessionError("CODE_EXPIRED") : error;
  }
}

/** Also completes an attempt whose return link arrives after its auth session has ended. */
export function useCompanySignIn(): UseMutationResult<void, Error, AuthSessionResult | undefined> {
  const sessionManager = useSessionManager();
  const returnLink = useReturnLink();
  const mutation = useMutation({
    async mutationFn(lateResult: AuthSessionResult | undefined) {
      const result = lateResult ?? (await runAuthSession(sessionManager));
      await sessionManager.startSession(await redeemReturnLink(result));
    },
  });
  const { isPending, mutate } = mutation;

  // A running auth session receives the same link, and then leaves no verifier.
  useEffect(() => {
    if (returnLink === null || isPending) return;
    useReturnLink.setState(null);
    void sessionManager.replaceCodeVerifier(undefined).then((codeVerifier) => {
      if (codeVerifier) mutate({ returnLink, codeVerifier });
    });
  }, [returnLink, isPending, sessionManager, mutate]);

  return mutation;
}

import { APP_REDIRECT_URI } from "@awning/contract";
import { generateToken, hashToken } from "../../src/database/tokens";

/** Returns a function that sends one request with a cookie jar and returns the redirect target. */
function createUserAgent() {
  const cookies = new Map<string, string>();
  return async function getRedirectTarget(url: URL, form?: Record<string, string>) {
    const response = await fetch(url, {
      redirect: "manual",
      headers: { cookie: [...cookies.values()].join("; ") },
      ...(form && { method: "POST", body: new URLSearchParams(form) }),
    });
    for (const cookie of response.headers.getSetCookie()) {
      cookies.set(cookie.split("=")[0], cookie.split(";")[0]);
    }
    const body = await response.text();
    const location = response.headers.get("location");
    if (!location) throw new Error(`Expected a redirect, got ${response.status} ${body}`);
    return new URL(location, url);
  };
}

/** Starts company sign-in as the app does, and returns the browser's remaining steps. */
export async function startSignIn(serverUrl: string) {
  const getRedirectTarget = createUserAgent();
  const codeVerifier = generateToken();
  const query = new URLSearchParams({
    redirectUri: APP_REDIRECT_URI,
    codeChallenge: hashToken(codeVerifier),
  });
  const location = await getRedirectTarget(new URL(`/auth/company?${query}`, serverUrl));
  return {
    codeVerifier,
    location,
    /** Submits the provider's login form and returns the callback URL. */
    async submitLogin(form: Record<string, string>) {
      const loginUrl = await getRedirectTarget(location);
      return getRedirectTarget(await getRedirectTarget(loginUrl, form));
    },
    /** Returns the app URL to which the callback redirects. */
    openCallback: (callbackUrl: URL) => getRedirectTarget(callbackUrl),
  };
}

import { AppState } from "react-native";
import * as z from "zod";
import type { TokenStorage } from "../adapters/token-storage";
import { hasErrorCode, SESSION_END_CODES } from "../api/api-error";
import { revokeSession } from "../api/auth";
import { createApiClient } from "../api/client";
import { getRetryDelayMs } from "../lib/backoff";
import { createErrorReporter } from "../lib/error-reporting";
import { AbortError } from "../lib/errors";
import { parseJson } from "../lib/parse-json";
import { addCleanup, createCoalescedTask, createMutex, waitForDelay } from "../lib/tasks";
import { addResumeListener, reportReachability } from "./connectivity";

const READ_RETRY_DELAY_MS = 1_000;
const MAX_FOREGROUND_READ_COUNT = 10;

const credentialsSchema = z.object({ userId: z.string(), token: z.string() });
export type Credentials = z.infer<typeof credentialsSchema>;

const storedTokensSchema = z.object({
  credentials: credentialsSchema.nullable(),
  tokensToRevoke: z.array(z.string()),
  codeVerifier: z.string().optional(),
});
type StoredTokens = z.infer<typeof storedTokensSchema>;

export interface SessionTokens {
  getCredentials(): Credentials | null;
  /** Revokes the previous token as soon as the server is reachable, also after a restart. */
  replaceCredentials(credentials: Credentials | null): Promise<void>;
  /** Stores the PKCE verifier of an unfinished company sign-in. Resolves to the previous one. */
  replaceCodeVerifier(codeVerifier: string | undefined): Promise<string | undefined>;
}

/**
 * A failed read is retried: the keychain of a locked iPhone is unavailable, not empty. A damaged
 * Android keystore never recovers, so attempts in the foreground are limited.
 */
async function readStoredTokens(
  tokenStorage: TokenStorage,
  signal: AbortSignal,
): Promise<StoredTokens> {
  let foregroundReadCount = 0;
  for (;;) {
    const text = await tokenStorage.readTokens().catch(createErrorReporter("token-read"));
    if (signal.aborted) throw new AbortError("readTokens was aborted");
    if (AppState.currentState === "active") foregroundReadCount += 1;
    if (text !== undefined || foregroundReadCount === MAX_FOREGROUND_READ_COUNT) {
      return parseJson(text, storedTokensSchema) ?? { credentials: null, tokensToRevoke: [] };
    }
    await waitForDelay(READ_RETRY_DELAY_MS, signal);
  }
}

export async function loadSessionTokens(
  tokenStorage: TokenStorage,
  signal: AbortSignal,
): Promise<SessionTokens> {
  const tokens = await readStoredTokens(tokenStorage, signal);
  const runExclusive = createMutex();
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function persistTokens(): Promise<void> {
    return runExclusive(() => tokenStorage.writeTokens(JSON.stringify(tokens)));
  }

  const sendRevocations = createCoalescedTask(async () => {
    clearTimeout(retryTimer);
    for (const token of tokens.tokensToRevoke) {
      if (signal.aborted) return;
      try {
        await revokeSession(
          createApiClient({ token, signal, onReachabilityResult: reportReachability }),
        );
      } catch (error) {
        if (!hasErrorCode(error, ...SESSION_END_CODES)) {
          retryTimer = setTimeout(sendRevocations, getRetryDelayMs(++failureCount));
          return;
        }
      }
      tokens.tokensToRevoke = tokens.tokensToRevoke.filter((other) => other !== token);
      await persistTokens();
    }
  });

  addResumeListener(sendRevocations, signal);
  addCleanup(signal, () => clearTimeout(retryTimer));
  sendRevocations();

  return {
    getCredentials: () => tokens.credentials,
    replaceCredentials(credentials) {
      if (tokens.credentials) tokens.tokensToRevoke.push(tokens.credentials.token);
      tokens.credentials = credentials;
      tokens.codeVerifier = undefined;
      return persistTokens().finally(sendRevocations);
    },
    async replaceCodeVerifier(codeVerifier) {
      const previousVerifier = tokens.codeVerifier;
      tokens.codeVerifier = codeVerifier;
      await persistTokens();
      return previousVerifier;
    },
  };
}

import type { ErrorCode } from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import type { ApiError } from "../../api-error";
import { StandalonePage } from "./Document";

type ErrorText = [title: string, advice: string];

const DEFAULT_TEXT: ErrorText = [
  "Something went wrong",
  "Go back and try again. If it happens again, the server's log has the cause.",
];

const TEXT_BY_CODE: Partial<Record<ErrorCode, ErrorText>> = {
  VALIDATION_FAILED: ["That couldn't be read", "Go back, check what you entered and try again."],
  FORBIDDEN: [
    "Request refused",
    "The form wasn't sent from this console's own address, so nothing was changed. If you did send it from here, check the server's PUBLIC_URL setting.",
  ],
  NOT_FOUND: ["Page not found", "It may have been removed, or the address may be mistyped."],
  PAYLOAD_TOO_LARGE: ["That's too large", "Go back and choose a smaller file or shorter text."],
  RATE_LIMITED: ["Too many attempts", "Wait a minute, then try again."],
  DATABASE_UNAVAILABLE: [
    "The server can't do this right now",
    "Its database is busy or not responding, or its disk is full. Wait a moment, then reload this page.",
  ],
};

export function ErrorPage({ error }: { error: ApiError }): JSX.Element {
  const [title, advice] = TEXT_BY_CODE[error.code] ?? DEFAULT_TEXT;
  return (
    <StandalonePage title={title}>
      {Object.values(error.details?.fields ?? {}).map((message) => (
        <p class="notice error">{message}</p>
      ))}
      <p class="secondary">{advice}</p>
      <a class="button" href="/admin">
        Go to the console
      </a>
    </StandalonePage>
  );
}

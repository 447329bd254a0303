import { HTTP_STATUS_BY_ERROR_CODE } from "@awning/contract";
import type { ErrorHandler } from "hono";
import { accepts } from "hono/accepts";
import { html } from "hono/html";
import type { ApiError } from "../../api-error";
import type { HttpEnvironment } from "../../http/environment";
import { convertToApiError, handleError } from "../../http/error-handler";

function renderErrorPage({ message, details }: ApiError): ReturnType<typeof html> {
  const cause = details?.fields ? Object.values(details.fields).join("; ") : message;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>Company sign-in · Awning</title>
        <style>
          main {
            max-width: 26rem;
            margin: 20vh auto 0;
            padding: 0 16px;
            font:
              1rem/1.5 system-ui,
              sans-serif;
          }
          h1 {
            font-size: 1.5rem;
          }
        </style>
      </head>
      <body>
        <main>
          <h1>This sign-in can't continue</h1>
          <p>Close this window and start again in Awning.</p>
          <small>If it happens again, tell your administrator: ${cause}</small>
        </main>
      </body>
    </html>`;
}

/** Handles an error that has no trusted app address to return to. A browser gets a page. */
export const handleBrowserError: ErrorHandler<HttpEnvironment> = (error, context) => {
  const contentType = accepts(context, {
    header: "Accept",
    supports: ["application/json", "text/html"],
    default: "application/json",
  });
  if (contentType !== "text/html") return handleError(error, context);
  const apiError = convertToApiError(error);
  return context.html(renderErrorPage(apiError), HTTP_STATUS_BY_ERROR_CODE[apiError.code]);
};

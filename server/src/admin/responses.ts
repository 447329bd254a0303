import type { JSX } from "hono/jsx/jsx-runtime";
import { consumeNotice, saveNotice } from "./cookies";
import type { AdminContext, Notice } from "./environment";

export async function renderPage(context: AdminContext, page: JSX.Element): Promise<Response> {
  context.set("notice", await consumeNotice(context));
  return context.render(page);
}

/** Ends an action with a redirect, so that reloading the result does not repeat the action. */
export async function redirectWithNotice(
  context: AdminContext,
  path: string,
  message: string,
  credentials?: Notice["credentials"],
): Promise<Response> {
  const sentences = [message, context.get("reassignmentMessage")];
  await saveNotice(context, { message: sentences.filter(Boolean).join(" "), credentials });
  return context.redirect(path, 303);
}

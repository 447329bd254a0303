import { deleteCookie, getCookie, getSignedCookie, setCookie, setSignedCookie } from "hono/cookie";
import type { CookieOptions } from "hono/utils/cookie";
import type { AdminContext, Notice } from "./environment";

const SESSION_COOKIE_NAME = "awning_admin_session";
const NOTICE_COOKIE_NAME = "awning_admin_notice";
const NOTICE_MAX_AGE_SECONDS = 60;

/** `secure` follows PUBLIC_URL, because a reverse proxy forwards HTTPS requests as HTTP. */
function getCookieOptions(context: AdminContext): CookieOptions {
  const secure = context.get("services").settings.publicUrl.startsWith("https:");
  return { path: "/admin", httpOnly: true, sameSite: "Strict", secure };
}

export function getSessionToken(context: AdminContext): string {
  return getCookie(context, SESSION_COOKIE_NAME) ?? "";
}

export function setSessionToken(context: AdminContext, token: string): void {
  setCookie(context, SESSION_COOKIE_NAME, token, getCookieOptions(context));
}

export function deleteSessionToken(context: AdminContext): void {
  deleteCookie(context, SESSION_COOKIE_NAME, getCookieOptions(context));
}

/** The cookie is signed with the session token, so that only this session can show it. */
export function saveNotice(context: AdminContext, notice: Notice): Promise<void> {
  const options = { ...getCookieOptions(context), maxAge: NOTICE_MAX_AGE_SECONDS };
  const value = JSON.stringify(notice);
  return setSignedCookie(context, NOTICE_COOKIE_NAME, value, getSessionToken(context), options);
}

/** Returns the saved notice and deletes it. */
export async function consumeNotice(context: AdminContext): Promise<Notice | undefined> {
  const token = getSessionToken(context);
  const value = token && (await getSignedCookie(context, token, NOTICE_COOKIE_NAME));
  if (!value) return undefined;
  deleteCookie(context, NOTICE_COOKIE_NAME, getCookieOptions(context));
  return JSON.parse(value) as Notice;
}

import type { Context } from "hono";
import type { HttpEnvironment } from "./environment";

/** Returns the address that the outermost trusted proxy saw. Earlier entries can be forged. */
export function getClientAddress(context: Context<HttpEnvironment>): string {
  const socketAddress = context.env.incoming.socket.remoteAddress ?? "";
  const forwardedAddresses = context.req.header("x-forwarded-for")?.split(",") ?? [];
  const { trustedProxyCount } = context.get("services").settings;
  const address = [...forwardedAddresses, socketAddress].at(-1 - trustedProxyCount);
  return address?.trim() ?? socketAddress;
}

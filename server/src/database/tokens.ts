import { createHash, randomBytes } from "node:crypto";

/** Returns 256 random bits as base64url. */
export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Returns the base64url SHA-256 of `token`. The database stores only this hash. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

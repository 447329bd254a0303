import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/** Returns a random UUID. Hermes has no global `crypto`, so the bytes come from expo-crypto. */
export function createId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}

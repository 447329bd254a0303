import { randomInt } from "node:crypto";
import { hash } from "@node-rs/argon2";

/** Excludes characters that are easily confused: 0, O, 1, l and I. */
const PASSWORD_ALPHABET = "abcdefghijkmnopqrstuvwxyzABCDEFGHJKLMNPQRSTUVWXYZ23456789";
const GENERATED_PASSWORD_LENGTH = 16;

/** Hashes with argon2id, the library's default algorithm. */
export function hashPassword(password: string): Promise<string> {
  return hash(password, { memoryCost: 19_456, timeCost: 2 });
}

export function generatePassword(): string {
  const password = Array.from({ length: GENERATED_PASSWORD_LENGTH }, () =>
    PASSWORD_ALPHABET.charAt(randomInt(PASSWORD_ALPHABET.length)),
  ).join("");
  return /\d/.test(password) && /\D/.test(password) ? password : generatePassword();
}

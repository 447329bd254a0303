import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomValues,
} from "expo-crypto";

/** Returns a verifier of 256 random bits and its S256 challenge (RFC 7636). */
export async function createPkcePair(): Promise<{ codeVerifier: string; codeChallenge: string }> {
  const bytes = getRandomValues(new Uint8Array(32));
  const codeVerifier = Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  const codeChallenge = digest.replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");
  return { codeVerifier, codeChallenge };
}

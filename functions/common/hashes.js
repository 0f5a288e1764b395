import { createHash, createHmac, timingSafeEqual } from "node:crypto";
import { signingKey } from "./configuration.js";

const DOCUMENT_ID_LENGTH = 32;

/** Returns the same valid document id for the same `parts`, whatever characters they contain. */
export function deriveDocumentId(...parts) {
  const digest = createHash("sha256").update(JSON.stringify(parts)).digest("hex");
  return digest.slice(0, DOCUMENT_ID_LENGTH);
}

/** Returns an HMAC of `parts`. The calling function must list `signingKey` in its secrets. */
export function createSignature(...parts) {
  return createHmac("sha256", signingKey.value()).update(JSON.stringify(parts)).digest("hex");
}

export function areSignaturesEqual(actualSignature, expectedSignature) {
  const actualBytes = Buffer.from(actualSignature);
  const expectedBytes = Buffer.from(expectedSignature);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}

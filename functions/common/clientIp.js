import { isIP } from "node:net";

/**
 * Returns the caller's IP address, or null when it is unknown. Cloud Run appends the address to
 * X-Forwarded-For; the caller controls every earlier entry.
 */
export function getClientIp(rawRequest) {
  const forwardedAddresses = (rawRequest.headers["x-forwarded-for"] ?? "").split(",");
  const address = forwardedAddresses
    .at(-1)
    .trim()
    .replace(/^::ffff:/i, "");
  return isIP(address) ? address : null;
}

import { STATUS_CODE_BY_REASON } from "../../functions/domain/RuleError.js";
import { getErrorMessage, isRetryableError } from "../../utils/errorMessages.js";

test("has a player's wording for every reason", () => {
  const reasons = Object.keys(STATUS_CODE_BY_REASON);
  expect(reasons.filter((reason) => isRetryableError({ details: { reason } }))).toEqual([]);
});

test("words an HTTP 429 without a reason as a connection failure", () => {
  const error = { code: "functions/resource-exhausted", message: "Rate exceeded." };
  expect(getErrorMessage(error)).toBe(
    "Couldn't reach Rimside. Check your connection and try again.",
  );
});

test("says how long a rate limit lasts", () => {
  const error = { details: { reason: "rate_limited", retryAfterMs: 12_400 } };
  expect(getErrorMessage(error)).toBe("You've reached the limit for now. Try again in 13 s.");
});

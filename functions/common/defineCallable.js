import { HttpsError, onCall } from "firebase-functions/https";
import { z } from "zod";
import { RuleError, STATUS_CODE_BY_REASON } from "../domain/RuleError.js";
import { requirePlayer } from "./guards.js";

/**
 * Defines a callable that checks the caller, validates the input and converts a RuleError to an
 * HttpsError with `details.reason`.
 *
 * @param {object} definition Properties other than these two are options of `onCall`.
 * @param {Record<string, import("zod").ZodType>} definition.input
 * @param {Function} [definition.guard] A function from guards.js.
 * @param {(input: object, context: { callerId?: string, currentTimeMs: number, rawRequest: object }) => Promise<object | void>} handleCall
 */
export function defineCallable({ input, guard = requirePlayer, ...options }, handleCall) {
  const inputSchema = z.object(input);
  return onCall(options, async ({ auth, data, rawRequest }) => {
    try {
      await guard(auth?.uid);
      const context = { callerId: auth?.uid, currentTimeMs: Date.now(), rawRequest };
      return (await handleCall(parseInput(inputSchema, data), context)) ?? {};
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      throw new HttpsError(
        STATUS_CODE_BY_REASON[error.details.reason],
        error.message,
        error.details,
      );
    }
  });
}

function parseInput(inputSchema, data) {
  const result = inputSchema.safeParse(data ?? {});
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new RuleError("invalid_argument", `${issue.path.join(".") || "data"}: ${issue.message}`);
}

import { randomInt } from "node:crypto";
import * as logger from "firebase-functions/logger";
import { getClientIp } from "../common/clientIp.js";
import { signingKey, smtpUrl } from "../common/configuration.js";
import { runTransaction } from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { allowAnyCaller } from "../common/guards.js";
import { createSignature } from "../common/hashes.js";
import { sendMail } from "../common/mailer.js";
import { consumeRateLimits, refundRateLimits } from "../common/rateLimits.js";
import { textSchema } from "../common/schemas.js";
import {
  CODES_PER_EMAIL_LIMIT,
  CODES_PER_IP_LIMIT,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from "../domain/limits.js";
import { RuleError } from "../domain/RuleError.js";
import { parseEmail } from "../domain/signIn.js";
import { getSignInCodeRef, hashSignInCode } from "./signInCodes.js";

export const requestCode = defineCallable(
  { guard: allowAnyCaller, input: { email: textSchema }, secrets: [smtpUrl, signingKey] },
  async (input, { rawRequest, currentTimeMs }) => {
    const email = parseEmail(input.email);
    const limits = getRateLimits(email, getClientIp(rawRequest));
    await runTransaction((transaction) => consumeRateLimits(transaction, limits, currentTimeMs));

    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
    try {
      await sendCodeMail(email, code);
    } catch (error) {
      logger.error("SMTP delivery of a sign-in code failed", { errorCode: error.code });
      await refundRateLimits(limits, currentTimeMs);
      throw new RuleError("mail_unavailable", "the SMTP server did not accept the message");
    }

    // Stored after sending, so that a failed send leaves the previous code valid.
    await getSignInCodeRef(email).set({
      codeHash: hashSignInCode(email, code),
      attemptCount: 0,
      expiresAtMs: currentTimeMs + SIGN_IN_CODE_LIFETIME_MS,
    });
  },
);

function getRateLimits(email, ipAddress) {
  const emailLimit = { key: createSignature("email", email), windows: CODES_PER_EMAIL_LIMIT };
  if (!ipAddress) return [emailLimit];
  return [emailLimit, { key: createSignature("ip", ipAddress), windows: CODES_PER_IP_LIMIT }];
}

function sendCodeMail(email, code) {
  return sendMail({
    to: email,
    subject: `${code} is your Rimside code`,
    title: `Your code is ${code}`,
    body: "Enter it in Rimside within 10 minutes. If you didn't ask for a code, ignore this e-mail.",
  });
}

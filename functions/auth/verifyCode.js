import { signingKey } from "../common/configuration.js";
import { auth, readDocument, runTransaction, updateDocument } from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { allowAnyCaller } from "../common/guards.js";
import { areSignaturesEqual } from "../common/hashes.js";
import { textSchema } from "../common/schemas.js";
import { MAX_SIGN_IN_ATTEMPTS } from "../domain/limits.js";
import { RuleError } from "../domain/RuleError.js";
import { parseEmail, parseSignInCode } from "../domain/signIn.js";
import { getSignInCodeRef, hashSignInCode } from "./signInCodes.js";

export const verifyCode = defineCallable(
  { guard: allowAnyCaller, input: { email: textSchema, code: textSchema }, secrets: [signingKey] },
  async (input, { currentTimeMs }) => {
    const email = parseEmail(input.email);
    const isCorrect = await consumeAttempt(email, parseSignInCode(input.code), currentTimeMs);
    if (!isCorrect) throw createCodeError("code_incorrect", "code does not match the newest code");

    const user = await getOrCreateVerifiedUser(email);
    if (user.disabled) throw new RuleError("account_suspended", `user ${user.uid} is suspended`);
    return { token: await auth.createCustomToken(user.uid) };
  },
);

function createCodeError(reason, message) {
  return new RuleError(reason, message, { fieldName: "code" });
}

/** Returns false for a wrong code. Throwing would roll back the attempt count. */
function consumeAttempt(email, code, currentTimeMs) {
  const codeRef = getSignInCodeRef(email);
  return runTransaction(async (transaction) => {
    const storedCode = await readDocument(transaction, codeRef);
    if (!storedCode || storedCode.expiresAtMs <= currentTimeMs) {
      throw createCodeError("code_expired", "email has no unused, unexpired code");
    }
    if (storedCode.attemptCount >= MAX_SIGN_IN_ATTEMPTS) {
      throw createCodeError(
        "code_attempts_exhausted",
        `all ${MAX_SIGN_IN_ATTEMPTS} attempts are used`,
      );
    }
    if (!areSignaturesEqual(hashSignInCode(email, code), storedCode.codeHash)) {
      updateDocument(transaction, codeRef, { attemptCount: storedCode.attemptCount + 1 });
      return false;
    }
    transaction.delete(codeRef);
    return true;
  });
}

async function getOrCreateVerifiedUser(email) {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (!user) return auth.createUser({ email, emailVerified: true });
  if (user.emailVerified) return user;

  // Whoever registered the address without proving it must lose access to the account.
  await auth.updateUser(user.uid, {
    providersToUnlink: user.providerData.map((provider) => provider.providerId),
  });
  await auth.revokeRefreshTokens(user.uid);
  return auth.updateUser(user.uid, { emailVerified: true });
}

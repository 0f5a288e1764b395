import { setMailOutage, waitForSignInCode } from "../../dev/backend/mailInbox.js";
import { auth, collections, fetchDocument } from "../../functions/common/database.js";
import { callFunction, getOutcome, getSortedOutcomes } from "../support/callables.js";
import { createPlayer, createUniqueEmail, signInWithToken } from "../support/players.js";
import { getAddressKey, seedEarlierRequests } from "../support/signInState.js";

async function requestCode(email = createUniqueEmail()) {
  await callFunction("requestCode", { email });
  return { email, code: await waitForSignInCode(email) };
}

function getWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}

describe("verifyCode", () => {
  test("creates an account with a verified address", async () => {
    const { email, code } = await requestCode();

    const { token } = await callFunction("verifyCode", { email, code });

    const account = await signInWithToken(token);
    expect(await auth.getUser(account.id)).toMatchObject({ email, emailVerified: true });
  });

  test("signs in to the existing account whatever the address's case and spacing", async () => {
    const player = await createPlayer();
    const { code } = await requestCode(player.email);

    const { token } = await callFunction("verifyCode", {
      email: ` ${player.email.toUpperCase()} `,
      code,
    });

    expect((await signInWithToken(token)).id).toBe(player.id);
  });

  test("removes the password of an account that never proved the address", async () => {
    const user = await auth.createUser({
      email: createUniqueEmail(),
      password: "set by someone else",
    });

    await callFunction("verifyCode", await requestCode(user.email));

    expect(await auth.getUser(user.uid)).toMatchObject({ emailVerified: true, providerData: [] });
  });

  test("accepts a code only once", async () => {
    const input = await requestCode();

    const outcomes = await getSortedOutcomes([
      callFunction("verifyCode", input),
      callFunction("verifyCode", input),
    ]);

    expect(outcomes).toEqual(["accepted", "code_expired"]);
  });

  test("checks only five of eight simultaneous guesses", async () => {
    const { email, code } = await requestCode();

    const outcomes = await getSortedOutcomes(
      Array.from({ length: 8 }, () =>
        callFunction("verifyCode", { email, code: getWrongCode(code) }),
      ),
    );

    expect(outcomes).toEqual([
      ...Array(3).fill("code_attempts_exhausted"),
      ...Array(5).fill("code_incorrect"),
    ]);
  });

  test("refuses an expired code", async () => {
    const input = await requestCode();
    await collections.signInCodes
      .doc(getAddressKey("email", input.email))
      .update({ expiresAt: new Date() });

    expect(await getOutcome(callFunction("verifyCode", input))).toBe("code_expired");
  });

  test("refuses a code that a newer one replaced", async () => {
    const firstInput = await requestCode();
    await seedEarlierRequests(getAddressKey("email", firstInput.email), 1);
    await requestCode(firstInput.email);

    expect(await getOutcome(callFunction("verifyCode", firstInput))).toBe("code_incorrect");
  });
});

describe("requestCode", () => {
  test("stores a hash and neither the code nor the address", async () => {
    const { email } = await requestCode();

    expect(await fetchDocument(collections.signInCodes.doc(getAddressKey("email", email)))).toEqual(
      {
        id: expect.stringMatching(/^[0-9a-f]{64}$/),
        codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
        attemptCount: 0,
        expiresAtMs: expect.any(Number),
      },
    );
  });

  test("responds the same whether or not the address has an account", async () => {
    const emails = [(await createPlayer()).email, createUniqueEmail()];

    expect(
      await Promise.all(emails.map((email) => callFunction("requestCode", { email }))),
    ).toEqual([{}, {}]);
  });

  test("refuses a second code within 30 seconds", async () => {
    const input = { email: createUniqueEmail() };

    const outcomes = await getSortedOutcomes([
      callFunction("requestCode", input),
      callFunction("requestCode", input),
    ]);

    expect(outcomes).toEqual(["accepted", "rate_limited"]);
  });

  test.each([
    [4, "accepted"],
    [5, "rate_limited"],
  ])("after %i codes to an address in an hour gives %s", async (requestCount, expectedOutcome) => {
    const email = createUniqueEmail();
    await seedEarlierRequests(getAddressKey("email", email), requestCount);

    expect(await getOutcome(callFunction("requestCode", { email }))).toBe(expectedOutcome);
  });

  test.each([
    [99, "accepted"],
    [100, "rate_limited"],
  ])(
    "after %i codes from an IP address in an hour gives %s",
    async (requestCount, expectedOutcome) => {
      await seedEarlierRequests(getAddressKey("ip", "203.0.113.7"), requestCount);

      const call = callFunction(
        "requestCode",
        { email: createUniqueEmail() },
        { "X-Forwarded-For": "198.51.100.1, 203.0.113.7" },
      );

      expect(await getOutcome(call)).toBe(expectedOutcome);
    },
  );

  test("allows an immediate retry after an SMTP failure", async () => {
    const email = createUniqueEmail();
    await setMailOutage(email, true);
    const firstOutcome = await getOutcome(callFunction("requestCode", { email }));
    await setMailOutage(email, false);

    const secondOutcome = await getOutcome(callFunction("requestCode", { email }));

    expect([firstOutcome, secondOutcome]).toEqual(["mail_unavailable", "accepted"]);
  });
});

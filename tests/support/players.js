import { randomInt } from "node:crypto";
import { seedPlayer } from "../../dev/fixtures.js";
import { getOrigin } from "../../dev/localProject.js";
import { collections } from "../../functions/common/database.js";
import { callFunction } from "./callables.js";

/** Tests share one database, and stay apart by using unique names, addresses and positions. */
export function createUniqueId() {
  return `u${randomInt(1e11, 1e12)}`;
}

export function createUniqueEmail() {
  return `${createUniqueId()}@rimside.test`;
}

/** Returns a custom token that only the Auth emulator accepts. */
export function createCustomToken(userId) {
  return JSON.stringify({ uid: userId });
}

export async function signInWithToken(token) {
  const url = `${getOrigin("auth")}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo`;
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ token, returnSecureToken: true }),
  });
  const { idToken } = await response.json();
  const authorization = { Authorization: `Bearer ${idToken}` };
  return {
    id: JSON.parse(Buffer.from(idToken.split(".")[1], "base64url")).sub,
    authorization,
    callFunction: (name, data, headers) =>
      callFunction(name, data, { ...authorization, ...headers }),
  };
}

/** Returns a signed-in account that has no profile yet. */
export function createAccount() {
  return signInWithToken(createCustomToken(createUniqueId()));
}

/** Returns a signed-in player: their profile, `email` and `callFunction`. */
export async function createPlayer(fields = {}) {
  const id = createUniqueId();
  const profile = await seedPlayer({
    id,
    email: createUniqueEmail(),
    displayName: `Player ${createUniqueId()}`,
    ...fields,
  });
  return { ...profile, ...(await signInWithToken(createCustomToken(id))) };
}

export function createPlayers(playerCount) {
  return Promise.all(Array.from({ length: playerCount }, () => createPlayer()));
}

export function getIds(documents) {
  return documents.map((document) => document.id);
}

/**
 * The emulator keeps the listeners of a closed web client and runs them again at every write,
 * which slows all later tests. It drops a listener once the rules deny it.
 */
export async function releaseListeners(userIds) {
  for (const userId of userIds) {
    await collections.users.doc(userId).set({ suspendedAtMs: Date.now() }, { merge: true });
  }
}

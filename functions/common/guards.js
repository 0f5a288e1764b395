import { RuleError } from "../domain/RuleError.js";
import { collections, fetchDocument } from "./database.js";

/** The guard of a public callable. */
export function allowAnyCaller() {}

export function requireSignIn(callerId) {
  if (!callerId) throw new RuleError("unauthenticated", "the request has no valid ID token");
}

/** Requires a signed-in caller with a profile that is neither deleted nor suspended. */
export async function requirePlayer(callerId) {
  requireSignIn(callerId);
  const profile = await fetchDocument(collections.users.doc(callerId));
  if (!profile) throw new RuleError("profile_required", `user ${callerId} has no profile`);
  assertActiveProfile(profile);
}

/** An ID token stays valid for up to an hour after a deletion or a suspension. */
export function assertActiveProfile({ id, deletedAtMs, suspendedAtMs }) {
  if (deletedAtMs) throw new RuleError("account_deleted", `user ${id} is deleted`);
  if (suspendedAtMs) throw new RuleError("account_suspended", `user ${id} is suspended`);
}

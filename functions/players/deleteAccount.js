import { revokeAppleAccess } from "../auth/revokeAppleAccess.js";
import { applePrivateKey } from "../common/configuration.js";
import { auth, collections, readDocument, runTransaction } from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { requireSignIn } from "../common/guards.js";
import { clearField, deleteDocuments, iteratePages } from "../common/paging.js";
import { textSchema } from "../common/schemas.js";
import { buildProfile, DELETED_PLAYER_NAME } from "../domain/profile.js";
import { withdrawPlayer } from "../games/withdrawPlayer.js";
import { getNameReservationRef } from "./displayNames.js";
import { removeFollows } from "./follows.js";
import { replacePhoto } from "./photos.js";

/** The guard admits a deleted profile, so that a retry can finish an interrupted deletion. */
export const deleteAccount = defineCallable(
  {
    guard: requireSignIn,
    input: { appleAuthorizationCode: textSchema.nullish() },
    secrets: [applePrivateKey],
    timeoutSeconds: 300,
  },
  async ({ appleAuthorizationCode }, { callerId, currentTimeMs }) => {
    if (appleAuthorizationCode) await revokeAppleAccess(appleAuthorizationCode);
    await eraseAccount(callerId, currentTimeMs);
  },
);

/** Every step is safe to repeat. The Auth user goes last, because a retry needs its session. */
export async function eraseAccount(userId, currentTimeMs) {
  await anonymizeProfile(userId, currentTimeMs);
  await withdrawPlayer(userId, currentTimeMs);
  await removeAllFollows(userId);
  await Promise.all([
    deleteDocuments(collections.activities.where("userId", "==", userId)),
    deleteDocuments(collections.notifications.where("userId", "==", userId)),
    deleteDocuments(collections.deviceTokens.where("userId", "==", userId)),
    deleteDocuments(collections.blocks.where("blockerId", "==", userId)),
    deleteDocuments(collections.blocks.where("blockedId", "==", userId)),
    deleteDocuments(collections.reports.where("targetId", "==", userId)),
    // Free text that the player wrote can hold their name or contact details.
    clearField(collections.games.where("organiserId", "==", userId), "note"),
    clearField(collections.games.where("noteAuthorId", "==", userId), "note"),
    clearField(collections.reports.where("reporterId", "==", userId), "comment"),
    collections.preferences.doc(userId).delete(),
    collections.schedules.doc(userId).delete(),
  ]);
  await auth.deleteUser(userId).catch((error) => {
    if (error.code !== "auth/user-not-found") throw error;
  });
}

/** Writes `deletedAt`, for an account without a profile too, so that rules and guards reject its ID token. */
function anonymizeProfile(userId, currentTimeMs) {
  const profileRef = collections.users.doc(userId);
  const displayName = DELETED_PLAYER_NAME;
  return runTransaction(async (transaction) => {
    const profile =
      (await readDocument(transaction, profileRef)) ??
      buildProfile({ userId, displayName, selfLevel: 1, currentTimeMs });
    if (profile.deletedAtMs) return;

    transaction.delete(getNameReservationRef(profile.displayName));
    transaction.set(profileRef, {
      ...profile,
      ...replacePhoto(transaction, profile, null),
      displayName,
      searchName: null,
      deletedAtMs: currentTimeMs,
    });
  });
}

async function removeAllFollows(userId) {
  for (const fieldName of ["followerId", "followeeId"]) {
    const query = collections.follows.where(fieldName, "==", userId);
    for await (const snapshots of iteratePages(query)) {
      const followRefs = snapshots.map((snapshot) => snapshot.ref);
      await runTransaction((transaction) => removeFollows(transaction, followRefs));
    }
  }
}

import { randomUUID } from "node:crypto";
import {
  auth,
  collections,
  readDocument,
  runTransaction,
  updateDocument,
} from "../../functions/common/database.js";
import { getNameFields } from "../../functions/domain/profile.js";
import { parseEmail } from "../../functions/domain/signIn.js";
import { withdrawPlayer } from "../../functions/games/withdrawPlayer.js";
import { eraseAccount } from "../../functions/players/deleteAccount.js";
import { getNameReservationRef } from "../../functions/players/displayNames.js";
import { replacePhoto } from "../../functions/players/photos.js";
import { UsageError } from "../commandLine.js";
import { fetchTarget, resolveReports } from "./reports.js";

/** Replaces the player's name with a neutral one and removes their photo. */
export async function resetProfile(userId) {
  await assertAccountExists(userId);
  const displayName = `Player ${randomUUID().slice(0, 8)}`;
  const profileRef = collections.users.doc(userId);
  await runTransaction(async (transaction) => {
    const profile = await readDocument(transaction, profileRef);
    transaction.delete(getNameReservationRef(profile.displayName));
    transaction.create(getNameReservationRef(displayName), { userId });
    updateDocument(transaction, profileRef, {
      ...getNameFields(displayName),
      ...replacePhoto(transaction, profile, null),
    });
  });
  await resolveReports(userId);
  return `Renamed player ${userId} to ${displayName} and removed their photo`;
}

export async function suspendAccount(userId) {
  await setSuspension(userId, new Date());
  await auth.revokeRefreshTokens(userId);
  await withdrawPlayer(userId, Date.now());
  await resolveReports(userId);
  return `Suspended player ${userId} and took them out of their games`;
}

export async function restoreAccount(userId) {
  await setSuspension(userId, null);
  return `Lifted the suspension of player ${userId}`;
}

/** For a player who asks by e-mail because they no longer have the app. */
export async function deleteAccountByEmail(email) {
  const [user] = (await auth.getUsers([{ email: parseEmail(email) }])).users;
  if (!user) throw new UsageError(`no account has the address ${email}`);
  await eraseAccount(user.uid, Date.now());
  return `Deleted the account of player ${user.uid}`;
}

async function setSuspension(userId, suspendedAt) {
  await assertAccountExists(userId);
  await auth.updateUser(userId, { disabled: suspendedAt !== null });
  await collections.users.doc(userId).update({ suspendedAt });
}

async function assertAccountExists(userId) {
  const { deletedAtMs } = await fetchTarget("player", userId);
  if (deletedAtMs) throw new UsageError(`player ${userId} is deleted`);
}

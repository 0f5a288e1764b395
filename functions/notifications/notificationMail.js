import { onDocumentCreated } from "firebase-functions/firestore";
import * as logger from "firebase-functions/logger";
import { onSchedule } from "firebase-functions/scheduler";
import { signingKey, smtpUrl, webOrigin } from "../common/configuration.js";
import {
  auth,
  collections,
  fetchDocument,
  readDocument,
  runTransaction,
  updateDocument,
} from "../common/database.js";
import { sendMail } from "../common/mailer.js";
import { processDocuments } from "../common/paging.js";
import { MINUTE_MS } from "../domain/durations.js";
import { getGameUrl } from "../domain/links.js";
import { isMailUseful } from "../domain/mailRules.js";
import { describeNotification } from "../domain/notificationText.js";
import { createCourtClock } from "../domain/timeText.js";
import { getUnsubscribeUrl } from "./unsubscribeLinks.js";

const MIN_RETRY_DELAY_MS = 2 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;
const secrets = [smtpUrl, signingKey];

export const sendNotificationMail = onDocumentCreated(
  { document: "notifications/{notificationId}", secrets },
  async ({ data, params }) => {
    if (data.get("mailDueAt")) await attemptDelivery(params.notificationId);
  },
);

export const retryNotificationMail = onSchedule(
  { schedule: "every 2 minutes", timeoutSeconds: 300, secrets },
  async () => {
    const query = collections.notifications
      .where("mailDueAt", "<=", new Date())
      .orderBy("mailDueAt");
    await processDocuments(query, ({ id }) => attemptDelivery(id));
  },
);

async function attemptDelivery(notificationId) {
  const currentTimeMs = Date.now();
  const notificationRef = collections.notifications.doc(notificationId);
  const notification = await claimAttempt(notificationRef, currentTimeMs);
  if (!notification) return;

  const message = await composeMessage(notification, currentTimeMs);
  try {
    if (message) await sendMail(message);
  } catch (error) {
    // The SMTP error's message can hold the address, which must stay out of the logs.
    logger.warn("SMTP delivery failed", { notificationId, errorCode: error.code });
    const isAddressRejected = error.command === "RCPT TO" && error.responseCode >= 500;
    if (!isAddressRejected) return;
  }
  await notificationRef.update({ mailDueAt: null });
}

/**
 * Returns the notification if its mail is due, after postponing `mailDueAt`. That excludes a
 * simultaneous attempt, and schedules the retry in case this one fails.
 */
function claimAttempt(notificationRef, currentTimeMs) {
  return runTransaction(async (transaction) => {
    const notification = await readDocument(transaction, notificationRef);
    if (!notification?.mailDueAtMs || notification.mailDueAtMs > currentTimeMs) return null;
    const ageMs = currentTimeMs - notification.createdAtMs;
    const retryDelayMs = Math.min(MAX_RETRY_DELAY_MS, Math.max(MIN_RETRY_DELAY_MS, ageMs));
    updateDocument(transaction, notificationRef, { mailDueAtMs: currentTimeMs + retryDelayMs });
    return notification;
  });
}

/** Returns null when the player has switched mail off or the notification is outdated. */
async function composeMessage(notification, currentTimeMs) {
  const { userId, actorId, gameId, courtId, format, timeZone } = notification;
  const [preferences, game] = await Promise.all([
    fetchDocument(collections.preferences.doc(userId)),
    fetchDocument(collections.games.doc(gameId)),
  ]);
  if (preferences?.isEmailEnabled === false) return null;
  if (!isMailUseful(notification, game, currentTimeMs)) return null;

  const [{ users }, court, actor] = await Promise.all([
    auth.getUsers([{ uid: userId }]),
    fetchDocument(collections.courts.doc(courtId)),
    actorId && fetchDocument(collections.users.doc(actorId)),
  ]);
  const email = users[0]?.email;
  if (!email) return null;

  const { title, body } = describeNotification(notification, {
    actorName: actor?.displayName,
    courtName: court.name,
    clock: createCourtClock(timeZone, currentTimeMs),
  });
  return {
    to: email,
    subject: `${title}: ${format} at ${court.name}`,
    title,
    body,
    gameUrl: getGameUrl(webOrigin.value(), game.shareCode),
    unsubscribeUrl: getUnsubscribeUrl(userId),
  };
}

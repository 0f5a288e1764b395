import { collections } from "../common/database.js";
import { omitItems } from "../domain/lists.js";
import { isMailed } from "../domain/mailRules.js";

/** Returns a notification's reference, which is the same for the same event and recipient. */
export function getNotificationRef({ type, userId, eventKey }) {
  return collections.notifications.doc(`${type}_${userId}_${eventKey}`);
}

export function writeNotification(transaction, { eventKey, ...notification }, context) {
  transaction.set(getNotificationRef({ ...notification, eventKey }), {
    gameId: null,
    ...notification,
    actorId: context.callerId,
    createdAtMs: context.currentTimeMs,
    readAtMs: null,
    mailDueAtMs: isMailed(notification) ? context.currentTimeMs : null,
  });
}

/**
 * Notifies `userIds`, except the caller, of an event in `game`.
 * By default, the revision of the game that the event applies to identifies the event.
 */
export function notifyPlayers(transaction, event, context) {
  const { type, game, userIds, details, eventKey = `${game.id}_${game.revision}` } = event;
  const { id: gameId, courtId, format, startAtMs, timeZone } = game;
  const fields = { type, eventKey, gameId, courtId, format, startAtMs, timeZone, ...details };
  for (const userId of omitItems(userIds, [context.callerId])) {
    writeNotification(transaction, { ...fields, userId }, context);
  }
}

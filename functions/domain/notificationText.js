import { formatCount } from "./textFormat.js";
import { formatStartDateTime, formatStartTime } from "./timeText.js";

/**
 * Words a notification for the Alerts tab, the flash message and e-mail.
 * A notification stores ids, not names, so that a deleted player's name stays nowhere.
 *
 * @returns {{ title: string, body: string }}
 */
export function describeNotification(notification, { actorName, courtName, clock }) {
  if (notification.type === "new_follower") {
    return { title: "New follower", body: `${actorName} started following you.` };
  }

  const gameName = `${notification.format} at ${courtName}`;
  const summary = `${gameName}, ${formatStartDateTime(notification, clock)}`;
  switch (notification.type) {
    case "player_joined":
      return { title: `${actorName} joined your game`, body: `${summary}.` };
    case "player_left":
      return { title: `${actorName} left your game`, body: `${summary}.` };
    case "game_changed":
      return { title: "Game changed", body: describeChanges(notification, courtName, clock) };
    case "game_cancelled":
      return { title: "Game cancelled", body: `${summary}, is off.` };
    case "waitlist_promoted":
      return { title: "You're in", body: `A spot opened up in ${summary}.` };
    case "game_reminder":
      return {
        title: "Your game starts soon",
        body: `${gameName} starts at ${formatStartTime(notification, clock)}.`,
      };
    case "respect_opened":
      return { title: "Give respect", body: `Who earned it in ${gameName}?` };
    case "game_invitation":
      return { title: `${actorName} invited you to play again`, body: `${summary}.` };
    case "organiser_assigned":
      return { title: `${actorName} made you the organiser`, body: `${summary}.` };
    default:
      // An installed app can be older than the server that wrote the notification.
      return { title: "Game update", body: `${summary}.` };
  }
}

function describeChanges(notification, courtName, clock) {
  const { format, capacity, changedFields, hasConflict } = notification;
  const start = formatStartDateTime(notification, clock);
  const previousStart = formatStartDateTime(
    { ...notification, startAtMs: notification.previousStartAtMs },
    clock,
  );
  const sentenceByField = {
    startAtMs: `New time: ${start} (was ${previousStart}).`,
    courtId: `New court: ${courtName}.`,
    format: `New format: ${format}.`,
    capacity: `It now has ${formatCount(capacity, "spot")}.`,
    note: "The note changed.",
  };
  const unchangedParts = [
    changedFields.includes("format") ? "Your game" : format,
    !changedFields.includes("courtId") && `at ${courtName}`,
    !changedFields.includes("startAtMs") && `on ${start}`,
  ];
  return [
    `${unchangedParts.filter(Boolean).join(" ")}.`,
    ...changedFields.map((fieldName) => sentenceByField[fieldName]),
    hasConflict && "It now clashes with another of your games.",
  ]
    .filter(Boolean)
    .join(" ");
}

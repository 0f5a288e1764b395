import {
  countRefusals,
  fetchMail,
  setMailOutage,
  waitForMail,
} from "../../dev/backend/mailInbox.js";
import { runScheduledFunction } from "../../dev/backend/startBackend.js";
import { waitUntil } from "../../dev/backend/waitUntil.js";
import { collections } from "../../functions/common/database.js";
import { DAY_MS, MINUTE_MS } from "../../functions/domain/durations.js";
import { fetchNotifications, fetchPreferences } from "../support/documents.js";
import {
  createCourt,
  createFullGame,
  createGame,
  createGameDayGame,
  getIsoTime,
} from "../support/games.js";
import { createPlayer, createPlayers, createUniqueId } from "../support/players.js";

async function cancelGameOf(player, courtFields) {
  const organiser = await createPlayer();
  const { game, gameId } = await createGame({
    players: [organiser, player],
    court: await createCourt(courtFields),
  });
  await organiser.callFunction("cancelGame", { gameId });
  return game;
}

function waitForCancellation(player, predicate) {
  return waitUntil(
    async () => (await fetchNotifications(player, "game_cancelled")).find(predicate),
    "the mail trigger",
  );
}

async function fetchUnsubscribeUrl(player) {
  await cancelGameOf(player);
  const { text } = await waitForMail(player.email, "Game cancelled");
  return text.match(/\S+\/unsubscribe\/\S+/)[0];
}

test("mails a cancellation with the game's link", async () => {
  const player = await createPlayer();

  const game = await cancelGameOf(player);

  expect((await waitForMail(player.email, "Game cancelled")).text).toContain(
    `/g/${game.shareCode}`,
  );
});

test("mails a new time in the court's time zone", async () => {
  const court = await createCourt({ timeZone: "Asia/Tokyo" });
  const { gameId, organiser, players } = await createGame({ playerCount: 2, court });

  await organiser.callFunction("updateGame", {
    gameId,
    startAt: `${getIsoTime(3 * DAY_MS).slice(0, 10)}T10:30:00Z`,
  });

  expect((await waitForMail(players[1].email, "Game changed")).text).toMatch(
    /New time: \w+ \d+ \w+, 19:30/,
  );
});

test("mails a promotion", async () => {
  const { gameId, players, waitlist } = await createFullGame({ waitlistCount: 1 });

  await players[1].callFunction("leaveGame", { gameId });

  expect((await waitForMail(waitlist[0].email, "You're in")).text).toContain("A spot opened up");
});

test("mails the reminder", async () => {
  const { court, organiser } = await createGameDayGame({ hasReminder: true });

  await runScheduledFunction("sendGameReminders");

  expect((await waitForMail(organiser.email, "starts soon")).text).toContain(court.name);
});

test("mails an invitation to the repeated game", async () => {
  const { gameId, organiser, players } = await createGame({ playerCount: 2 });

  const { shareCode } = await organiser.callFunction("repeatGame", {
    gameId,
    requestId: createUniqueId(),
  });

  expect((await waitForMail(players[1].email, "invited you")).text).toContain(`/g/${shareCode}`);
});

test("schedules no mail for a changed note", async () => {
  const { gameId, organiser, players } = await createGame({ playerCount: 2 });

  await organiser.callFunction("updateGame", { gameId, note: "North hoop" });

  expect(await fetchNotifications(players[1], "game_changed")).toMatchObject([
    { mailDueAtMs: null },
  ]);
  expect(await fetchMail(players[1].email)).toEqual([]);
});

test("keeps markup in a court's name as text", async () => {
  const player = await createPlayer();

  await cancelGameOf(player, { name: "<b>Cage</b>" });

  expect((await waitForMail(player.email, "<b>Cage</b>")).html).toContain(
    "&lt;b&gt;Cage&lt;/b&gt;",
  );
});

test("sends nothing to a player who switched mail off", async () => {
  const player = await createPlayer();
  await collections.preferences.doc(player.id).set({ isEmailEnabled: false });

  await cancelGameOf(player);

  await waitForCancellation(player, ({ mailDueAtMs }) => mailDueAtMs === null);
  expect(await fetchMail(player.email)).toEqual([]);
});

test("delivers once after an SMTP outage", async () => {
  const player = await createPlayer();
  await setMailOutage(player.email, true);
  await cancelGameOf(player);
  await waitUntil(() => countRefusals(player.email), "a refused delivery");
  await setMailOutage(player.email, false);
  const [notification] = await fetchNotifications(player, "game_cancelled");
  await collections.notifications
    .doc(notification.id)
    .update({ mailDueAt: new Date(notification.mailDueAtMs - 2 * MINUTE_MS) });

  await runScheduledFunction("retryNotificationMail");
  await runScheduledFunction("retryNotificationMail");

  expect(await fetchMail(player.email)).toHaveLength(1);
});

describe("the unsubscribe link", () => {
  test("switches mail off when confirmed", async () => {
    const player = await createPlayer();

    await fetch(await fetchUnsubscribeUrl(player), { method: "POST" });

    expect((await fetchPreferences(player)).isEmailEnabled).toBe(false);
  });

  test("changes nothing when only opened", async () => {
    const player = await createPlayer();

    await fetch(await fetchUnsubscribeUrl(player));

    expect(await fetchPreferences(player)).toBeUndefined();
  });

  test("does not work for another player", async () => {
    const [player, otherPlayer] = await createPlayers(2);
    const url = (await fetchUnsubscribeUrl(player)).replace(player.id, otherPlayer.id);

    expect((await fetch(url, { method: "POST" })).status).toBe(404);
  });
});

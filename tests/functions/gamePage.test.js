import { HOUR_MS } from "../../functions/domain/durations.js";
import { fetchWebRoute } from "../support/callables.js";
import { createCourt, createGame } from "../support/games.js";

async function fetchGamePage(game) {
  return (await fetchWebRoute(`/g/${game.shareCode}`)).text();
}

test.each([
  ["open", {}, "7 spots left"],
  ["full", { playerCount: 6, capacity: 6, waitlistCount: 2 }, "Full · 2 waiting"],
  ["overdue", { startOffsetMs: -4 * HOUR_MS }, "This game has finished."],
  ["cancelled", { status: "cancelled" }, "This game was cancelled."],
])("describes a game that is %s", async (_, options, expectedText) => {
  const { game } = await createGame(options);

  expect(await fetchGamePage(game)).toContain(expectedText);
});

test("shows the court's local time", async () => {
  const court = await createCourt({ timeZone: "America/New_York" });
  const { game } = await createGame({ court, startAtMs: Date.parse("2027-01-13T00:30Z") });

  expect(await fetchGamePage(game)).toContain("<h1>Tue 12 Jan, 19:30</h1>");
});

test("keeps markup in a note and a court name as text", async () => {
  const court = await createCourt({ name: '"><img src=x>' });
  const { game } = await createGame({ court, note: "<script>alert(1)</script>" });

  const html = await fetchGamePage(game);

  expect(html).toContain("&lt;script&gt;alert(1)&lt;/script&gt;");
  expect(html).not.toMatch(/<script|<img/);
});

test("stays under 20 KB with the longest texts", async () => {
  const court = await createCourt({ name: '"'.repeat(60), address: '"'.repeat(120) });
  const { game } = await createGame({ court, capacity: 20, note: '"'.repeat(200) });

  expect(Buffer.byteLength(await fetchGamePage(game))).toBeLessThan(20_000);
});

test("links to the app, the calendar event, directions and the stores", async () => {
  const { game } = await createGame();

  const links = [
    ...(await fetchGamePage(game)).matchAll(/<a class="button[^>]+href="([^"]+)"/g),
  ].map((match) => match[1]);

  expect(links).toEqual([
    `rimside://g/${game.shareCode}`,
    expect.stringContaining(`/calendar/${game.shareCode}.ics`),
    expect.stringContaining(`${game.lat},${game.lng}`),
    "https://app-store.example/rimside",
    "https://play-store.example/rimside",
  ]);
});

describe("the Open Graph image", () => {
  async function fetchImageBytes() {
    const { game } = await createGame();
    const [, imageUrl] = (await fetchGamePage(game)).match(/property="og:image" content="([^"]+)"/);
    return Buffer.from(await (await fetch(imageUrl)).arrayBuffer());
  }

  test("is a PNG of 1200 by 630 pixels", async () => {
    const png = await fetchImageBytes();

    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1200, 630]);
  });

  test("is under 300 KB", async () => {
    expect((await fetchImageBytes()).length).toBeLessThan(300_000);
  });
});

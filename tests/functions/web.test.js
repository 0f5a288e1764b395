import { HOUR_MS } from "../../functions/domain/durations.js";
import { callFunction, fetchWebRoute } from "../support/callables.js";
import { createCourt, createGame } from "../support/games.js";

async function fetchGamePage(game) {
  return (await fetchWebRoute(`/g/${game.shareCode}`)).text();
}

describe("getGamePreview", () => {
  test("describes a game to a signed-out caller, whatever the code's case", async () => {
    const { game, court } = await createGame({ playerCount: 3, note: "North hoop" });

    const preview = await callFunction("getGamePreview", {
      shareCode: game.shareCode.toLowerCase(),
    });

    expect(preview).toMatchObject({
      status: "open",
      format: "3v3",
      joinedCount: 3,
      capacity: 8,
      note: "North hoop",
      court: { name: court.name },
    });
  });

  test("identifies no player", async () => {
    const { game, organiser } = await createGame();

    const preview = await callFunction("getGamePreview", { shareCode: game.shareCode });

    expect(JSON.stringify(preview)).not.toMatch(
      new RegExp(`${organiser.id}|${organiser.displayName}`),
    );
  });
});

describe("the game page", () => {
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

  test("has an Open Graph image of 1200 by 630 under 300 KB", async () => {
    const { game } = await createGame();
    const [, imageUrl] = (await fetchGamePage(game)).match(/property="og:image" content="([^"]+)"/);

    const png = Buffer.from(await (await fetch(imageUrl)).arrayBuffer());

    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1200, 630]);
    expect(png.length).toBeLessThan(300_000);
  });
});

describe("the calendar event", () => {
  async function fetchEventLines(options) {
    const { game } = await createGame(options);
    return (await (await fetchWebRoute(`/calendar/${game.shareCode}.ics`)).text()).split("\r\n");
  }

  test("has the start and a 60-minute alarm", async () => {
    const lines = await fetchEventLines({ startAtMs: Date.parse("2037-03-30T17:00Z") });

    expect(lines).toEqual(expect.arrayContaining(["DTSTART:20370330T170000Z", "TRIGGER:-PT60M"]));
  });

  test("keeps a note's line breaks inside the description", async () => {
    const lines = await fetchEventLines({ note: "Bring water\nEND:VEVENT" });

    expect(lines).toContainEqual(expect.stringContaining("DESCRIPTION:Bring water\\nEND:VEVENT"));
  });
});

test.each([
  ["/", 200],
  ["/privacy", 200],
  ["/terms", 200],
  ["/delete-account", 200],
  ["/g/AAAAAAAA", 404],
  ["/g/a%2Fb", 404],
  ["/photos/a%2Fb", 404],
  ["/photos/__reserved__", 404],
  ["/missing", 404],
])("responds to %s with status %i", async (path, expectedStatus) => {
  expect((await fetchWebRoute(path)).status).toBe(expectedStatus);
});

test("associates game links with the iOS app", async () => {
  const response = await fetchWebRoute("/.well-known/apple-app-site-association");

  expect((await response.json()).applinks.details).toEqual([
    { appIDs: ["DEMOTEAM00.app.rimside"], components: [{ "/": "/g/*" }] },
  ]);
});

test("associates links with the Android app", async () => {
  const response = await fetchWebRoute("/.well-known/assetlinks.json");

  expect(await response.json()).toMatchObject([{ target: { package_name: "app.rimside" } }]);
});

test("relays only the OAuth parameters, and only to the app", async () => {
  const response = await fetchWebRoute("/oauth/callback?code=a%26b&state=s&redirect_uri=other", {
    redirect: "manual",
  });

  expect(response.headers.get("location")).toBe("rimside://oauth?code=a%26b&state=s");
});

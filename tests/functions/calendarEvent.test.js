import { fetchWebRoute } from "../support/callables.js";
import { createGame } from "../support/games.js";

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

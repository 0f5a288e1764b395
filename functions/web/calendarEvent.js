import { createEvent } from "ics";
import { webOrigin } from "../common/configuration.js";
import { formatGameTitle } from "../domain/gameText.js";
import { APPLICATION_ID, getGameUrl } from "../domain/links.js";

const EVENT_DURATION = { hours: 2 };
const ALARM_TRIGGER = { minutes: 60, before: true };

export function sendCalendarEvent(request, response) {
  const { shareCode, status, startAt, format, note, court } = response.locals.preview;
  const title = formatGameTitle(format, court.name);
  const gameUrl = getGameUrl(webOrigin.value(), shareCode);
  const { error, value } = createEvent({
    // A stable uid makes a second import update the event instead of duplicating it.
    uid: `${shareCode}@${APPLICATION_ID}`,
    productId: APPLICATION_ID,
    title,
    description: [note, gameUrl].filter(Boolean).join("\n\n"),
    url: gameUrl,
    start: Date.parse(startAt),
    startInputType: "utc",
    duration: EVENT_DURATION,
    location: [court.name, court.address].filter(Boolean).join(", "),
    geo: { lat: court.lat, lon: court.lng },
    status: status === "cancelled" ? "CANCELLED" : "CONFIRMED",
    alarms: [
      { action: "display", description: "Your game starts in an hour", trigger: ALARM_TRIGGER },
    ],
  });
  if (error) throw error;
  response.set("Cache-Control", "no-cache").type("text/calendar").send(value);
}

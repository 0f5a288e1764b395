import { webOrigin } from "../common/configuration.js";
import { formatGameTitle, formatSpots, getEndedMessage } from "../domain/gameText.js";
import { APP_SCHEME, getCalendarUrl, getDirectionsUrl, getGameUrl } from "../domain/links.js";
import { createCourtClock, formatStartDateTime } from "../domain/timeText.js";
import { fetchGamePreview } from "../games/getGamePreview.js";
import { sendPage } from "./pages.js";

/** Middleware that sets `response.locals.preview`, or responds that the game is unknown. */
export async function loadGamePreview(request, response, next) {
  response.locals.preview = await fetchGamePreview(request.params.shareCode, Date.now());
  if (response.locals.preview) return next();
  return sendPage(response.status(404), "message", {
    title: "Game not found",
    description: "Check that you have the whole link, or ask the organiser to share it again.",
  });
}

export function sendGamePage(request, response) {
  const { preview } = response.locals;
  const { shareCode, court, timeZone } = preview;
  const start = { startAtMs: Date.parse(preview.startAt), timeZone };
  const startText = formatStartDateTime(start, createCourtClock(timeZone, Date.now()));
  const spotsText = formatSpots(preview);
  const endedMessage = getEndedMessage(preview.status);
  const platform = /iPhone|iPad/.test(request.get("User-Agent")) ? "ios" : "android";

  sendPage(response, "game", {
    ...preview,
    title: formatGameTitle(preview.format, court.name),
    description: `${startText} · ${endedMessage ?? spotsText}`,
    startText,
    spotsText,
    endedMessage,
    isImportedCourt: court.source === "openstreetmap",
    spots: Array.from({ length: preview.capacity }, (_, index) => ({
      isTaken: index < preview.joinedCount,
    })),
    pageUrl: getGameUrl(webOrigin.value(), shareCode),
    appUrl: `${APP_SCHEME}://g/${shareCode}`,
    calendarUrl: getCalendarUrl(webOrigin.value(), shareCode),
    directionsUrl: getDirectionsUrl(court, platform),
  });
}

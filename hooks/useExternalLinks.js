import { useAdapters, useConfiguration } from "../contexts/DependenciesContext.js";
import { getCalendarUrl, getDirectionsUrl } from "../functions/domain/links.js";
import { showFlashMessage } from "../utils/flashMessages.js";

/** Returns functions that hand a link to another app on the phone. */
export function useExternalLinks() {
  const { device, links } = useAdapters();
  const { webOrigin, contactEmail } = useConfiguration();

  function openUrl(url) {
    links.openUrl(url).catch(() => {
      showFlashMessage({ type: "danger", message: "No app on this phone can open that." });
    });
  }

  return {
    openUrl,
    openWebPage: (path) => openUrl(webOrigin + path),
    openContactMail: () => openUrl(`mailto:${contactEmail}`),
    openDirections: (position) => openUrl(getDirectionsUrl(position, device.platform)),
    openCalendarEvent: (game) => openUrl(getCalendarUrl(webOrigin, game.shareCode)),
  };
}

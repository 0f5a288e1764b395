import { getSearchKey } from "../functions/domain/text.js";

// Normalizing every loaded court again on each keystroke would delay typing.
const searchKeyByCourt = new WeakMap();

/** Returns the courts whose name or address contains every word of `text`. */
export function filterCourtsByText(courts, text) {
  const words = getSearchKey(text).split(" ");
  return courts.filter((court) => words.every((word) => getCourtSearchKey(court).includes(word)));
}

function getCourtSearchKey(court) {
  if (!searchKeyByCourt.has(court)) {
    searchKeyByCourt.set(court, getSearchKey(`${court.name} ${court.address ?? ""}`));
  }
  return searchKeyByCourt.get(court);
}

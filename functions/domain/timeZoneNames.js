// Hermes throws for a zone that the phone's own database lacks. These zones are newer than
// Android 7's database, and each maps to an older name with the same offsets today.
const PORTABLE_NAME_BY_TIME_ZONE = {
  "America/Ciudad_Juarez": "America/Denver",
  "America/Coyhaique": "Etc/GMT+3",
  "America/Nuuk": "America/Godthab",
  "America/Punta_Arenas": "Etc/GMT+3",
  "Asia/Atyrau": "Etc/GMT-5",
  "Asia/Famagusta": "Asia/Nicosia",
  "Asia/Qostanay": "Etc/GMT-5",
  "Asia/Yangon": "Asia/Rangoon",
  "Europe/Kyiv": "Europe/Kiev",
  "Europe/Saratov": "Etc/GMT-4",
  "Pacific/Kanton": "Pacific/Enderbury",
};

/** Returns a name for `timeZone` that every supported phone accepts. It is not for display. */
export function getPortableTimeZone(timeZone) {
  return PORTABLE_NAME_BY_TIME_ZONE[timeZone] ?? timeZone;
}

import { z } from "zod";
import { defineCallable } from "../common/defineCallable.js";
import { requireSignIn } from "../common/guards.js";
import { MAX_SEARCH_QUERY_LENGTH } from "../domain/limits.js";
import { sortByNumber } from "../domain/lists.js";
import { getSearchKey } from "../domain/text.js";
import { getCandidateCities, NAME_SEPARATOR } from "./cities.js";

const MAX_RESULT_COUNT = 8;
const EXACT_MATCH_BONUS = 1e9;
// A large city has hundreds of alternate names, so a prefix of one is weaker evidence.
const ALTERNATE_PREFIX_WEIGHT = 0.02;

export const searchCities = defineCallable(
  {
    guard: requireSignIn,
    input: { query: z.string().max(MAX_SEARCH_QUERY_LENGTH) },
    memory: "512MiB",
  },
  async ({ query }) => {
    const words = getSearchKey(query).replaceAll(NAME_SEPARATOR, " ").split(" ").filter(Boolean);
    const matches = (await findCities(words)).slice(0, MAX_RESULT_COUNT);
    return {
      cities: matches.map(({ name, area: { region, country }, lat, lng }) => ({
        name,
        region,
        country,
        lat,
        lng,
      })),
    };
  },
);

/** Reads as many `words` as possible as the city's name, and the rest as its region or country. */
async function findCities(words) {
  for (let nameWordCount = words.length; nameWordCount > 0; nameWordCount -= 1) {
    const nameKey = words.slice(0, nameWordCount).join(" ");
    const namePrefix = NAME_SEPARATOR + nameKey;
    const areaWords = words.slice(nameWordCount);
    const matches = (await getCandidateCities(nameKey)).filter(
      (city) => city.nameKeys.includes(namePrefix) && matchesArea(city.area, areaWords),
    );
    if (matches.length > 0) return sortByNumber(matches, (city) => -scoreMatch(city, namePrefix));
  }
  return [];
}

function matchesArea(area, queryWords) {
  return queryWords.every((queryWord) => area.words.some((word) => word.startsWith(queryWord)));
}

function scoreMatch({ nameKeys, population }, namePrefix) {
  if (nameKeys.includes(namePrefix + NAME_SEPARATOR)) return EXACT_MATCH_BONUS + population;
  return nameKeys.startsWith(namePrefix) ? population : population * ALTERNATE_PREFIX_WEIGHT;
}

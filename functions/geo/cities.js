import { getSearchKey } from "../domain/text.js";
import { iterateLocalities, loadRegionNames } from "./geoNames.js";

// A symbol, not punctuation, so it survives getSearchKey.
export const NAME_SEPARATOR = "|";
const MIN_POPULATION = 5000;
const ALIASES_BY_COUNTRY_CODE = { US: "USA America", GB: "UK Great Britain", AE: "UAE" };
const INDEXED_PREFIX_LENGTH = 3;

let cityIndexPromise;

/** Returns the cities that may have a name starting with `nameKey`. The first call loads them. */
export async function getCandidateCities(nameKey) {
  cityIndexPromise ??= loadCities().then(indexCities);
  return (await cityIndexPromise).get(nameKey.slice(0, INDEXED_PREFIX_LENGTH)) ?? [];
}

/** Returns a Map from each short prefix of a name to the cities with such a name. */
function indexCities(cities) {
  const citiesByPrefix = new Map();
  for (const city of cities) {
    for (const prefix of getPrefixes(city.nameKeys.split(NAME_SEPARATOR))) {
      if (!citiesByPrefix.has(prefix)) citiesByPrefix.set(prefix, []);
      citiesByPrefix.get(prefix).push(city);
    }
  }
  return citiesByPrefix;
}

function getPrefixes(nameKeys) {
  const prefixes = new Set();
  for (const nameKey of nameKeys) {
    for (let length = 1; length <= INDEXED_PREFIX_LENGTH; length += 1) {
      prefixes.add(nameKey.slice(0, length));
    }
  }
  return prefixes;
}

async function loadCities() {
  const regionNames = await loadRegionNames();
  const areaByCode = new Map();
  const cities = [];
  for await (const locality of iterateLocalities()) {
    if (locality.population < MIN_POPULATION) continue;
    const { name, alternateNames, lat, lng, population } = locality;
    const areaCode = `${locality.countryCode}.${locality.regionCode}`;
    if (!areaByCode.has(areaCode)) {
      areaByCode.set(areaCode, buildArea(locality, regionNames.get(areaCode) ?? null));
    }
    const names = ["", name, ...alternateNames.split(","), ""];
    cities.push({
      name,
      lat,
      lng,
      population,
      area: areaByCode.get(areaCode),
      // One string per city, main name first, is smaller and faster to build than an array.
      nameKeys: getSearchKey(names.join(NAME_SEPARATOR)),
    });
  }
  return cities;
}

/** Returns a region and its country, with the words by which a query may name them. */
function buildArea({ countryCode, regionCode }, region) {
  const getCountryName = (language) =>
    new Intl.DisplayNames(language, { type: "region" }).of(countryCode);
  const localLanguage = new Intl.Locale("und", { region: countryCode }).maximize().language;
  const country = getCountryName("en");
  const names = [
    region,
    regionCode,
    country,
    countryCode,
    getCountryName(localLanguage),
    ALIASES_BY_COUNTRY_CODE[countryCode],
  ];
  return { region, country, words: getSearchKey(names.join(" ")).split(" ") };
}

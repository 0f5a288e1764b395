import {
  convertToRadians,
  getDistanceMeters,
  wrapLongitude,
} from "../../functions/domain/geography.js";
import { iterateLocalities } from "../../functions/geo/geoNames.js";
import { truncateText } from "./courtFacts.js";
import { createSpatialIndex } from "./spatialIndex.js";

const MAX_LOCALITY_DISTANCE_METERS = 30_000;
const LOCALITY_CENTER_RADIUS_METERS = 500;
// Leaves room for " Court Northwest 1000" within a court name's 60 characters.
const MAX_LOCALITY_NAME_LENGTH = 38;
const DIRECTIONS = [
  "North",
  "Northeast",
  "East",
  "Southeast",
  "South",
  "Southwest",
  "West",
  "Northwest",
];

/** Names each unnamed court after its neighbourhood, as in "Malvern Court East", and numbers repeats. */
export async function nameCourts(courts, knownCourts) {
  if (courts.every((court) => court.name)) return courts;

  const findLocalities = createSpatialIndex(await loadLocalities());
  const usedNames = new Set([...knownCourts, ...courts].map((court) => court.name));
  return courts.map((court) => {
    if (court.name) return court;
    const [locality] = findLocalities(court, MAX_LOCALITY_DISTANCE_METERS, 1);
    const baseName = describePosition(court, locality);
    let name = baseName;
    for (let number = 2; usedNames.has(name); number += 1) name = `${baseName} ${number}`;
    usedNames.add(name);
    return { ...court, name };
  });
}

async function loadLocalities() {
  const localities = [];
  for await (const { name, lat, lng } of iterateLocalities()) localities.push({ name, lat, lng });
  return localities;
}

function describePosition(court, locality) {
  if (!locality) return `Court at ${court.lat.toFixed(3)}, ${court.lng.toFixed(3)}`;
  const name = `${truncateText(locality.name, MAX_LOCALITY_NAME_LENGTH)} Court`;
  return getDistanceMeters(locality, court) <= LOCALITY_CENTER_RADIUS_METERS
    ? name
    : `${name} ${getDirection(locality, court)}`;
}

function getDirection(from, to) {
  const eastDegrees = wrapLongitude(to.lng - from.lng) * Math.cos(convertToRadians(from.lat));
  const turns = Math.atan2(eastDegrees, to.lat - from.lat) / (2 * Math.PI);
  return DIRECTIONS.at(Math.round(turns * DIRECTIONS.length));
}

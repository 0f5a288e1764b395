import lookUpTimeZone from "@photostructure/tz-lookup";
import { buildCourt } from "../../functions/domain/court.js";
import {
  MAX_ADDRESS_LENGTH,
  MAX_COURT_NAME_LENGTH,
  MAX_HOOP_COUNT,
} from "../../functions/domain/limits.js";
import { getSum } from "../../functions/domain/lists.js";
import { cleanLine } from "../../functions/domain/text.js";
import { getCourtId } from "./importPlan.js";
import { splitTag } from "./tagValues.js";

// "paved" is absent on purpose: it does not say which surface.
const TAG_VALUES_BY_SURFACE = {
  asphalt: ["asphalt", "tarmac"],
  concrete: ["concrete", "concrete plates", "cement"],
  synthetic: ["synthetic", "acrylic", "rubber", "tartan", "plastic", "decoturf"],
  wood: ["wood", "parquet"],
};
const GENERIC_NAME_PATTERN =
  /^(outdoor |half )?basketball( half)?( courts?| hoops?| nets?)?$|^court \d*$/i;

/** Merges a group of records into one court at the first one's position. Its name may be null. */
export function buildImportedCourt(records) {
  const [{ lat, lng }] = records;
  const findFact = (getFact) =>
    records.map(({ tags }) => getFact(tags)).find((fact) => fact !== null) ?? null;
  const fields = {
    id: getCourtId(records[0]),
    source: "openstreetmap",
    lat,
    lng,
    timeZone: lookUpTimeZone(lat, lng),
    name: findFact(getTaggedName) ?? findFact(getStreetName),
    address: findFact(getAddress),
    hoops: countHoops(records),
    surface: findFact(getSurface),
    hasLights: findFact(({ lit }) => (lit ? lit.toLowerCase() !== "no" : null)),
  };
  return buildCourt(fields, Date.now());
}

export function truncateText(text, maxLength) {
  const codePoints = [...cleanLine(text)];
  return codePoints.length > maxLength
    ? `${codePoints.slice(0, maxLength - 1).join("")}…`
    : codePoints.join("");
}

function getTaggedName({ name }) {
  return name && !GENERIC_NAME_PATTERN.test(name)
    ? truncateText(name, MAX_COURT_NAME_LENGTH)
    : null;
}

function getStreetName({ "addr:street": street }) {
  return street ? truncateText(`${street} Court`, MAX_COURT_NAME_LENGTH) : null;
}

function getAddress({
  "addr:housenumber": houseNumber = "",
  "addr:street": street,
  "addr:city": city,
}) {
  if (!street) return null;
  return truncateText(
    [`${houseNumber} ${street}`, city].filter(Boolean).join(", "),
    MAX_ADDRESS_LENGTH,
  );
}

function getSurface(tags) {
  const [tagValue] = splitTag(tags.surface);
  return (
    Object.keys(TAG_VALUES_BY_SURFACE).find((surface) =>
      TAG_VALUES_BY_SURFACE[surface].includes(tagValue),
    ) ?? null
  );
}

/** Adds up adjacent courts. A node can repeat a court that a way outlines, so the larger total counts. */
function countHoops(records) {
  const distinctRecords = [...new Map(records.map((record) => [record.label, record])).values()];
  const isNode = (record) => record.label.startsWith("node/");
  const sumHoops = (members) =>
    getSum(members.map(({ tags }) => (/^\d+$/.test(tags.hoops) ? Number(tags.hoops) : 0)));
  const hoopCount = Math.max(
    sumHoops(distinctRecords.filter(isNode)),
    sumHoops(distinctRecords.filter((record) => !isNode(record))),
  );
  return hoopCount > 0 && hoopCount <= MAX_HOOP_COUNT ? hoopCount : null;
}

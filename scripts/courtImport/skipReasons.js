import { splitTag } from "./tagValues.js";

const CLOSED_ACCESS_VALUES = ["private", "no", "members", "residents"];
const BASKETBALL_VALUES = ["basketball", "streetball"];

/** Returns why a record is not imported, or null when it is a court. */
export function getSkipReason({ lat, lng, tags, isOutlineNode }) {
  if (isOutlineNode) return "only a corner of another record's outline";
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) return "no valid WGS 84 position";
  if (splitTag(tags.access).some((value) => CLOSED_ACCESS_VALUES.includes(value))) {
    return "tagged as private";
  }

  const sports = splitTag(tags.sport);
  if (sports.length > 0 && !sports.some((sport) => BASKETBALL_VALUES.includes(sport))) {
    return "tagged only for other sports";
  }
  return tags.disused === "yes" ? "tagged as disused" : null;
}

import { MAX_ADDRESS_LENGTH, MAX_COURT_NAME_LENGTH } from "./limits.js";
import { RuleError } from "./RuleError.js";
import { cleanLine, parseOptionalText } from "./text.js";

export const SURFACES = ["asphalt", "concrete", "synthetic", "wood"];

/** A new court this close to an existing one is probably the same court. */
export const DUPLICATE_COURT_DISTANCE_METERS = 75;

export function parseCourtName(input) {
  const name = parseOptionalText(cleanLine(input), {
    fieldName: "name",
    maxLength: MAX_COURT_NAME_LENGTH,
    reason: "court_name_invalid",
  });
  if (name === null) {
    throw new RuleError("court_name_invalid", "name must not be blank", { fieldName: "name" });
  }
  return name;
}

export function parseAddress(input) {
  return parseOptionalText(cleanLine(input ?? ""), {
    fieldName: "address",
    maxLength: MAX_ADDRESS_LENGTH,
    reason: "address_too_long",
  });
}

/** Returns a court document. A fact that `fields` omits is null, which means unknown. */
export function buildCourt(fields, currentTimeMs) {
  return {
    address: null,
    hoops: null,
    surface: null,
    hasLights: null,
    source: "player",
    createdBy: null,
    createdAtMs: currentTimeMs,
    removedAtMs: null,
    ...fields,
  };
}

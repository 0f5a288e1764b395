import { z } from "zod";
import { FORMATS } from "../domain/gameSettings.js";
import { SELF_LEVELS } from "../domain/profile.js";

// Bounds the work of cleaning a text. The domain's parsers enforce each field's own limit.
const MAX_RAW_TEXT_LENGTH = 2000;

// Excludes "/" and a leading "_", with which Firestore would read a path or a reserved id.
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
export const textSchema = z.string().max(MAX_RAW_TEXT_LENGTH);
export const formatSchema = z.enum(FORMATS);
export const levelSchema = z.literal(SELF_LEVELS);

/** Accepts ISO 8601 with an offset and gives epoch milliseconds. */
export const timeSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

import { MAX_REPORT_COMMENT_LENGTH } from "./limits.js";
import { cleanParagraphs, parseOptionalText } from "./text.js";

export const REPORT_TARGET_TYPES = ["player", "court", "game"];
export const REPORT_REASONS = ["offensive", "harassment", "spam", "incorrect", "other"];

export function parseReportComment(input) {
  return parseOptionalText(cleanParagraphs(input ?? ""), {
    fieldName: "comment",
    maxLength: MAX_REPORT_COMMENT_LENGTH,
    reason: "comment_too_long",
  });
}

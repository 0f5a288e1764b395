import { getErrorMessage } from "./errorMessages.js";

/** Converts a domain function that throws a RuleError to the `rules` of a form field. */
export function createFieldRules(parseValue) {
  return {
    validate(value) {
      try {
        parseValue(value);
        return true;
      } catch (error) {
        return getErrorMessage(error);
      }
    },
  };
}

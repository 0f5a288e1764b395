/** Returns the reason of the RuleError that `applyRule` throws, or "accepted". */
export function getRuleOutcome(applyRule) {
  try {
    applyRule();
    return "accepted";
  } catch (error) {
    return error.details.reason;
  }
}

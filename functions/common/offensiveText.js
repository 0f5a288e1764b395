import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from "obscenity";
import { RuleError } from "../domain/RuleError.js";

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

// The matcher also finds terms inside words, which would refuse Hancock, Yoshito and Scunthorpe.
// A match counts when the rest of its word is one of these affixes, or when no name contains it.
const PREFIX_PATTERN = /^(bull|dip|dumb|jack|big|fat)?$/i;
const SUFFIX_PATTERN = /^(e?s|ed|[gt]?ers?|[gt]?ing|ty|heads?|holes?|face|suckers?|bags?)?$/i;
const UNAMBIGUOUS_PATTERN = /fuck|nigg(er|a)|faggot|bitch|asshole|cocksucker|whore/i;

// Names of people and places that are also on the word list.
const REAL_NAME_PATTERN = /^(anal|bich|cummings?|dick(s|er)?|dykes?|kike|negro|semen)$/i;

export function isOffensiveText(text) {
  return matcher.getAllMatches(text).some(({ startIndex, endIndex }) => {
    const [prefix] = text.slice(0, startIndex).match(/\p{L}*$/u);
    const [suffix] = text.slice(endIndex + 1).match(/^\p{L}*/u);
    const word = prefix + text.slice(startIndex, endIndex + 1) + suffix;
    if (REAL_NAME_PATTERN.test(word) || !/\p{L}/u.test(word)) return false;
    return (
      UNAMBIGUOUS_PATTERN.test(word) || (PREFIX_PATTERN.test(prefix) && SUFFIX_PATTERN.test(suffix))
    );
  });
}

/** @param {Record<string, string | null>} textByFieldName */
export function assertInoffensiveText(textByFieldName) {
  for (const [fieldName, text] of Object.entries(textByFieldName)) {
    if (text && isOffensiveText(text)) {
      throw new RuleError("offensive_text", `${fieldName} contains an offensive word`, {
        fieldName,
      });
    }
  }
}

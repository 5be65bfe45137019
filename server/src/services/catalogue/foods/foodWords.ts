import { formatTsvector, joinAdjacentWords, splitWords, STOP_WORDS } from '../searchWords.js';
import { removeSurveyJargon } from './foodDescriptions.js';

/** The `tsvector` columns that match and rank a food. */
export interface FoodWords {
  search_words: string;
  name_words: string;
  /** Each short alias as one word: "bean curd" is "beancurd". */
  alias_words: string;
  /** Words of the first phrase of the name. */
  leading_words: string;
  /** The last word of each phrase: "salmon" is one in "Fish, salmon", not in "Salmon salad". */
  noun_words: string;
  /** Words that set the food apart from the plain one. */
  specific_words: string;
}

const PHRASE_SEPARATOR = /[,;(]| (?:from|on|or|with) /;
/** "Pizza with meat other than pepperoni" is no match for "pepperoni". */
const EXCLUSION = /\b(?:other than|excluding) [^,;]+/g;
const UNSPECIFIC_PHRASE =
  /\b(?:from )?(?:(?:fast food|restaurant) (?:\/|or) (?:fast food|restaurant)|cooked|fresh|plain|raw|regular|ready-to-eat|whole(?=,|$)|hot(?=,)|100%)(?!\w)/g;

function splitKeywords(text: string): string[] {
  return splitWords(text).filter((word) => !STOP_WORDS.has(word));
}

export function listSpecificWords(name: string): string[] {
  return splitKeywords(name.replace(EXCLUSION, '').replace(UNSPECIFIC_PHRASE, ''));
}

/** People say "low salt" or "low fat" where FNDDS says "reduced sodium" or "reduced fat". */
function listSynonyms(name: string): string[] {
  return [
    ...(/\b(?:reduced|lower|lowfat)\b/i.test(name) ? ['low'] : []),
    ...(name.includes('sodium') ? ['salt'] : []),
  ];
}

export function buildFoodWords(name: string, surveyAliases: string[]): FoodWords {
  const phrases = name.replace(EXCLUSION, '').split(PHRASE_SEPARATOR).map(splitKeywords);
  const nameWords = [...phrases.flat(), ...phrases.flatMap(joinAdjacentWords)];
  const aliases = surveyAliases.map((alias) => splitKeywords(removeSurveyJargon(alias)));
  const shortAliases = aliases.filter((words) => words.length <= 3);
  return {
    search_words: formatTsvector([...nameWords, ...aliases.flat(), ...listSynonyms(name)]),
    name_words: formatTsvector(nameWords),
    alias_words: formatTsvector(shortAliases.map((words) => words.join(''))),
    leading_words: formatTsvector(phrases[0] ?? []),
    noun_words: formatTsvector(phrases.flatMap((words) => words.slice(-1))),
    specific_words: formatTsvector(listSpecificWords(name)),
  };
}

// FNDDS marks a generic variant with NS (not specified) or NFS (not further specified).
// An NS clause ends at the next comma unless it is a list: "NS as to fresh, smoked or cured".
const NOT_SPECIFIED_CLAUSE = /,? ?\bNS as to (?:(?:fresh|light)(?:, \w+)+,? or )?[^,]+/gi;
const NOT_FURTHER_SPECIFIED = /,? ?(?:\bor )?(?:\(NFS\)|\bNFS\b)/gi;

export function hasSurveyJargon(description: string): boolean {
  return /\bNF?S\b/.test(description);
}

export function removeSurveyJargon(description: string): string {
  return description.replace(NOT_SPECIFIED_CLAUSE, '').replace(NOT_FURTHER_SPECIFIED, '').trim();
}

export function formatFoodName(description: string): string {
  // Other cooked foods include cooking salt, so this is the difference that matters here.
  return removeSurveyJargon(description.replace('cooked, as ingredient', 'cooked, unsalted'))
    .replace(/\s+/g, ' ')
    .replace(/,$/, '');
}

import { normalizeText } from '../../utils/text';
import { foldCharacters } from './vocabulary';

const NOT = "(?:not|never|(?:did|does|would|wo|has|was|is)n'?t)";
const MENTION_SOURCES = {
  regurgitated: 'regurg\\w*|vomit\\w*|(?:threw|thrown) (?:it )?up',
  refused: [
    'refus\\w+\\b(?! to (?!eat|take|feed|strike))',
    'rejected|declined|ignored|uneaten|untouched|ate nothing',
    '(?:no|not) (?:interest\\w*|hungry|(?:feeding |food )?response)',
    `${NOT} (?:eat\\w*|taken?\\b(?! long)|accept\\w*|touch\\w*|want it)`,
  ].join('|'),
  notOffered: [
    `${NOT} (?:fed|offer\\w*)|skipped|skip$|fasting`,
    'no (?:food|feed|feeding|meal)(?= today| this week| offered|$)',
  ].join('|'),
  accepted:
    'ate|eaten|accepted|consumed|swallowed|took (?:it|both)(?! out| away)',
};
const OUTCOMES = Object.keys(MENTION_SOURCES);
const MENTION_PATTERN = new RegExp(
  `\\b(?:(${Object.values(MENTION_SOURCES).join(')|(')}))\\b`,
  'g',
);

const CLAUSE_SEPARATOR_PATTERN = /[,;.!()\n]| [-–—] | (?:then|but|and) /;
const PAST =
  '(?:last (?:week|time|month|meal|feed\\w*|\\w+day)|yesterday|previous\\w*|ago)';
const LINKING_WORD =
  '(?:signs?|of|for|or|an?|any|the|his|her|he|she|it|has|had|been|more|further|regurg\\w*|refus\\w*)';
// A mention that is negated, or is about another meal, says nothing of this one.
const EXCLUDING_PREFIX_PATTERN = new RegExp(
  `\\b(?:no|${NOT}|without|after|post|since|avoid|prevent|watch\\w*|usually|` +
    `often|sometimes|if|${PAST})(?: ${LINKING_WORD}){0,3}[ :-]+$`,
);
const EXCLUDING_SUFFIX_PATTERN = new RegExp(
  `^(?:(?: (?!like|as|again|since|too)\\S+){0,3} ${PAST}\\b|[:?] ?(?:no|none)$)`,
);
const HEDGE_PATTERN =
  /\?|\b(?:may|maybe|might|possibl\w+|probabl\w+|almost|nearly|until)\b/;
const SEQUENCE_PATTERN = /\b(?:then|but|later|eventually|finally|at first)\b/;

function listMentions(clause) {
  return [...clause.matchAll(MENTION_PATTERN)]
    .filter(
      ({ index, 0: text }) =>
        !EXCLUDING_PREFIX_PATTERN.test(clause.slice(0, index)) &&
        !EXCLUDING_SUFFIX_PATTERN.test(clause.slice(index + text.length)),
    )
    .map(match => OUTCOMES[match.slice(1).findIndex(Boolean)])
    .map(outcome =>
      outcome !== 'accepted' && HEDGE_PATTERN.test(clause)
        ? 'unclear'
        : outcome,
    );
}

/**
 * Returns what free `text` says became of a meal: a feeding outcome,
 * 'notOffered', 'unclear' if it hedges or says two things, or null if nothing.
 */
export function parseOutcomeText(text) {
  const plainText = normalizeText(foldCharacters(text));
  if (plainText.search(MENTION_PATTERN) === -1) {
    return null;
  }
  const mentions = plainText
    .split(CLAUSE_SEPARATOR_PATTERN)
    .flatMap(clause => listMentions(clause.trim()));
  if (mentions.includes('regurgitated')) {
    return 'regurgitated';
  }
  if (new Set(mentions).size <= 1) {
    return mentions[0] ?? null;
  }
  const isLateMeal =
    mentions.at(-1) === 'accepted' &&
    mentions.includes('refused') &&
    SEQUENCE_PATTERN.test(plainText);
  return isLateMeal ? 'accepted' : 'unclear';
}

import { type Clause, type Match, matchKeys } from './clause';
import type { SubstringIndex } from './invertedIndex';
import { MATCH_SCORE } from './scores';
import { UNKNOWN_UNIT } from './termKeys';
import type { NumberToken } from './tokenizeText';
import { SOLID_DIAMETERS, UNIT_SPELLINGS, UNIT_SYMBOLS } from './vocabulary';

const ALL_UNITS = [...UNIT_SPELLINGS.map(([unit]) => unit), ...UNIT_SYMBOLS];
const DECIMAL_UNITS = ['sq', 'a', 'm'];

/** Terms that a number matches, best first. */
type RankedTerms = Record<'whole' | 'close' | 'loose', string[]>;

/** By trade convention, `2.0` is a solid wire's diameter and `2` is a stranded wire's area. */
function rankTermsWithoutUnit({ text, value }: NumberToken): RankedTerms {
  const isDecimal = text.includes('.');
  const [likelyUnit, alternativeUnit] = isDecimal ? ['mm', 'sq'] : ['sq', 'mm'];
  return {
    whole: [text, text + UNKNOWN_UNIT, value + likelyUnit],
    close: [value + alternativeUnit, (isDecimal ? value : `${value}.0`) + UNKNOWN_UNIT],
    loose: (isDecimal ? DECIMAL_UNITS : ALL_UNITS).map((unit) => value + unit),
  };
}

function rankTermsWithUnit({ text, value, unit }: NumberToken): RankedTerms {
  const close = [text + UNKNOWN_UNIT];
  // Estimates write `PF 16mm` for a nominal size, and `CV 5.5mm` for 5.5 sq.
  if (unit === 'mm') close.push(text);
  const loose = unit === 'mm' && !SOLID_DIAMETERS.includes(value) ? [`${value}sq`] : [];
  return { whole: [value + unit], close, loose };
}

/** A number matches whole. With `isUnfinished` it also matches the start of a longer number. */
export function buildNumberClause(
  terms: SubstringIndex,
  token: NumberToken,
  isUnfinished: boolean,
): Clause {
  const { whole, close, loose } = (token.unit ? rankTermsWithUnit : rankTermsWithoutUnit)(token);
  const matches: Match[] = [
    matchKeys(terms, whole, MATCH_SCORE.whole),
    matchKeys(terms, close, MATCH_SCORE.close),
    matchKeys(terms, loose, MATCH_SCORE.loose),
  ];
  if (isUnfinished) {
    const prefix = token.unit ? token.value + token.unit : token.text;
    matches.push({ postingLists: terms.listByPrefix(prefix), score: MATCH_SCORE.prefix });
  }
  // A length in meters is often the quantity, which no item states.
  return { role: token.unit === 'm' ? 'descriptive' : 'essential', matches };
}

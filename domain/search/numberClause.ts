import { type Clause, type Match, matchKeys, type TokenContext } from './clause';
import type { SubstringIndex } from './invertedIndex';
import { MATCH_SCORE } from './scores';
import { UNKNOWN_UNIT } from './termKeys';
import { isMakerNumber, type NumberToken } from './tokenizeText';
import { SOLID_DIAMETERS, UNIT_SPELLINGS, UNIT_SYMBOLS } from './vocabulary';

const ALL_UNITS = [...UNIT_SPELLINGS.map(([unit]) => unit), ...UNIT_SYMBOLS];
const DECIMAL_UNITS = ['a', 'm'];
const VOLTAGE_UNITS = ['v', 'kv'];
const HIGH_VOLTAGES = ['3300', '6600'];
/** Units that estimates add to a size that has none, as in `PF 16mm`. */
const NOMINAL_SIZE_UNITS = ['mm', 'type'];

/** Terms that a number matches, best first. */
type RankedTerms = Record<'whole' | 'close' | 'loose', string[]>;

/**
 * By trade convention, `2.0` is a solid wire's diameter, `2` is a stranded wire's area, and an
 * integer that follows another number, as in `2.0×2`, is a core count.
 */
function rankTermsWithoutUnit({ text, value }: NumberToken, followsNumber: boolean): RankedTerms {
  const unitlessTerms = [text, text + UNKNOWN_UNIT];
  if (text.includes('.')) {
    return {
      whole: [...unitlessTerms, `${value}mm`],
      close: [`${value}sq`, value + UNKNOWN_UNIT],
      loose: DECIMAL_UNITS.map((unit) => value + unit),
    };
  }
  return {
    whole: [...unitlessTerms, value + (followsNumber ? 'c' : 'sq')],
    close: [`${value}mm`, `${value}.0${UNKNOWN_UNIT}`],
    loose: ALL_UNITS.map((unit) => value + unit),
  };
}

function rankTermsWithUnit(token: NumberToken): RankedTerms {
  const { text, value, unit } = token;
  const isNominalSize = NOMINAL_SIZE_UNITS.includes(unit);
  const whole = [value + unit];
  // The suffix of a maker's number is not a unit: `WN1302SW` is not `WN1302`.
  if (isMakerNumber(token) && !isNominalSize) return { whole, close: [], loose: [] };
  return {
    whole,
    close: isNominalSize ? [text + UNKNOWN_UNIT, text] : [text + UNKNOWN_UNIT],
    loose: unit === 'mm' && !SOLID_DIAMETERS.includes(value) ? [`${value}sq`] : [],
  };
}

/** CVT has the same sizes at 600 V and 6600 V, so a voltage is never a mere remark. */
function isVoltage({ value, unit }: NumberToken): boolean {
  return unit ? VOLTAGE_UNITS.includes(unit) : HIGH_VOLTAGES.includes(value);
}

/** A number matches whole. An unfinished one also matches the start of a longer number. */
export function buildNumberClause(
  terms: SubstringIndex,
  token: NumberToken,
  { tokens, index, isUnfinished, isRemark }: TokenContext,
): Clause {
  const { whole, close, loose } = token.unit
    ? rankTermsWithUnit(token)
    : rankTermsWithoutUnit(token, tokens[index - 1]?.kind === 'number');
  const matches: Match[] = [
    matchKeys(terms, whole, MATCH_SCORE.whole),
    matchKeys(terms, close, MATCH_SCORE.close),
    matchKeys(terms, loose, MATCH_SCORE.loose),
  ];
  if (isUnfinished) {
    const prefix = token.unit ? token.value + token.unit : token.text;
    matches.push({ postingLists: terms.listByPrefix(prefix), score: MATCH_SCORE.prefix });
    // `16m` may become `16mm`, and then `16mm2`.
    const completions = ['m', 'mm'].includes(token.unit) ? [token.text, `${token.value}sq`] : [];
    matches.push(matchKeys(terms, completions, MATCH_SCORE.prefix));
  }
  return { role: isRemark && !isVoltage(token) ? 'descriptive' : 'essential', matches };
}

import { CABLE_ESTIMATE_CASES } from './cableEstimateCases';
import { CONDUIT_ESTIMATE_CASES } from './conduitEstimateCases';
import { EQUIPMENT_ESTIMATE_CASES } from './equipmentEstimateCases';
import { NOTATION_CASES } from './notationCases';
import type { SearchCase } from './searchCase';

/** Spellings in the style of contractors' estimates. Model-written and model-labelled. */
export const ESTIMATE_CASES: readonly SearchCase[] = [
  ...CABLE_ESTIMATE_CASES,
  ...CONDUIT_ESTIMATE_CASES,
  ...EQUIPMENT_ESTIMATE_CASES,
  ...NOTATION_CASES,
];

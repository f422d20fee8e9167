import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { MAX_QUANTITY } from '@/constants/limits';
import { normalizeText } from '@/domain/search/normalizeText';

const STEP_MULTIPLIERS = [1, 5, 10];
const MAX_DESTINATION_SUGGESTIONS = 6;

export function listRoundQuantities(item: CatalogItem): number[] {
  return STEP_MULTIPLIERS.map((multiplier) => multiplier * item.step).filter(
    (quantity) => quantity <= MAX_QUANTITY,
  );
}

/** Returns the earlier destinations that contain `typedText`, or all others once it is complete. */
export function suggestDestinations(
  history: readonly string[],
  typedText: string | null,
): string[] {
  const query =
    typedText === null || history.includes(typedText) ? '' : normalizeText(typedText.trim());
  return history
    .filter((destination) => normalizeText(destination).includes(query))
    .slice(0, MAX_DESTINATION_SUGGESTIONS);
}

import { MAX_COUNT, MAX_QUANTITY } from '@/constants/limits';
import type { CartLine } from '@/domain/cart/cart';
import { areCutsWithinLimits, combineCuts, listCuts } from '@/domain/cart/cuts';
import type { LineNotice } from '@/domain/cart/lineNotice';
import type { FindItem } from '@/domain/catalog/catalogOverlay';
import type { OrderLine } from '@/domain/orders/order';
import { joinText } from '@/domain/text/joinText';
import { truncateDraft } from '@/domain/text/truncateDraft';

const NOTE_SEPARATOR = '; ';

function multiplyLine(line: OrderLine, multiplier: number): CartLine {
  const { itemId, unit, lineNote, qty, cuts } = line;
  return {
    itemId,
    unit,
    lineNote,
    qty: qty * multiplier,
    ...(cuts && { cuts: cuts.map((cut) => ({ ...cut, count: cut.count * multiplier })) }),
  };
}

/** Appends the parts of `second` that `first`, possibly the result of a merge, lacks. */
function mergeNotes(first: string, second: string): string {
  const firstParts = first.trim().split(NOTE_SEPARATOR);
  const newParts = second.split(NOTE_SEPARATOR).filter((part) => !firstParts.includes(part));
  return truncateDraft(joinText([...firstParts, ...newParts], NOTE_SEPARATOR));
}

function mergeLines(first: CartLine, second: CartLine): CartLine {
  return {
    ...first,
    qty: first.qty + second.qty,
    lineNote: mergeNotes(first.lineNote, second.lineNote),
    ...((first.cuts ?? second.cuts) && {
      cuts: combineCuts([...listCuts(first), ...listCuts(second)]),
    }),
  };
}

/** Adds `orderLines`, `multiplier` times over, to `cartLines`. Each deviation gets a notice. */
export function addOrderLines(
  cartLines: readonly CartLine[],
  orderLines: readonly OrderLine[],
  multiplier: number,
  findItem: FindItem,
): { lines: CartLine[]; notices: LineNotice[] } {
  const linesByItemId = new Map(cartLines.map((line) => [line.itemId, line]));

  function addLine(orderLine: OrderLine): LineNotice['reason'] | null {
    const item = findItem(orderLine.itemId);
    if (!item) return 'itemDeleted';
    if (item.unit !== orderLine.unit) return 'unitChanged';
    const existingLine = linesByItemId.get(item.id);
    if (!existingLine && linesByItemId.size >= MAX_COUNT.cartLines) return 'cartFull';

    const addedLine = multiplyLine(orderLine, multiplier);
    const line = existingLine ? mergeLines(existingLine, addedLine) : addedLine;
    if (line.cuts && !areCutsWithinLimits(line.cuts)) return 'cutsOverLimit';
    linesByItemId.set(item.id, { ...line, qty: Math.min(line.qty, MAX_QUANTITY) });
    return line.qty > MAX_QUANTITY ? 'quantityCapped' : null;
  }

  const notices: LineNotice[] = [];
  for (const orderLine of orderLines) {
    const reason = addLine(orderLine);
    if (reason) notices.push({ partNumber: orderLine.partNumber, reason });
  }
  return { lines: [...linesByItemId.values()], notices };
}

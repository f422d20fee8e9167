import type { Order } from '@/domain/orders/order';
import { SubstringIndex, type PostingList } from '@/domain/search/invertedIndex';
import { foldText, tokenizeText, type Token } from '@/domain/search/tokenizeText';

import { getSiteKey } from './siteKey';

/**
 * An entry is a distinct order header (site and supplier) or a distinct line text. Orders repeat
 * both, so the index holds entries, and an order only refers to them.
 */
export interface IndexedOrder {
  order: Order;
  siteKey: string;
  headerId: number;
  lineIds: number[];
}

const termIndex = new SubstringIndex();
const entryIdsByText = new Map<string, number>();
const termsByFieldText = new Map<string, string[]>();
const indexedOrders = new WeakMap<Order, IndexedOrder>();

function getTerm(token: Token): string {
  return token.kind === 'number' && token.unit ? token.value + token.unit : token.text;
}

/** A number is also a term without its unit. The Japanese words join, so spacing has no effect. */
function extractTerms(fieldText: string): string[] {
  const terms: string[] = [];
  let japaneseText = '';
  for (const token of tokenizeText(foldText(fieldText))) {
    if (token.kind === 'japanese') japaneseText += token.text;
    else terms.push(token.text);
    if (token.kind === 'number' && token.unit) terms.push(getTerm(token));
  }
  if (japaneseText) terms.push(japaneseText);
  return terms;
}

function getEntryId(fieldTexts: readonly string[]): number {
  const entryText = fieldTexts.join('\n');
  const knownId = entryIdsByText.get(entryText);
  if (knownId !== undefined) return knownId;

  const entryId = entryIdsByText.size;
  entryIdsByText.set(entryText, entryId);
  for (const fieldText of fieldTexts) {
    const terms = termsByFieldText.get(fieldText) ?? extractTerms(fieldText);
    termsByFieldText.set(fieldText, terms);
    for (const term of terms) termIndex.addPosting(term, entryId);
  }
  return entryId;
}

/** Indexes `order` on first use. Orders are immutable, so the result is kept for the object. */
export function getIndexedOrder(order: Order): IndexedOrder {
  let indexedOrder = indexedOrders.get(order);
  if (!indexedOrder) {
    const { company, branch, contactName } = order.supplierSnapshot;
    indexedOrder = {
      order,
      siteKey: getSiteKey(order.siteName),
      headerId: getEntryId([order.siteName, company, branch, contactName]),
      lineIds: order.lines.map((line) =>
        getEntryId([line.partNumber, line.name, line.spec, line.maker]),
      ),
    };
    indexedOrders.set(order, indexedOrder);
  }
  return indexedOrder;
}

function listPostingLists(token: Token, isUnfinished: boolean): PostingList[] {
  const term = getTerm(token);
  if (token.kind === 'japanese') return termIndex.listBySubstring(term);
  if (token.kind === 'latin' || isUnfinished) return termIndex.listByPrefix(term);
  const postingList = termIndex.findPostingList(term);
  return postingList ? [postingList] : [];
}

/**
 * Returns a bit mask for each entry id, in which bit `n` is set when the entry matches `tokens[n]`.
 * Japanese matches anywhere, and a Latin word matches the start of a word. A number matches a whole
 * number, unless it is the last token and `isUnfinished` is true.
 */
export function matchEntries(tokens: readonly Token[], isUnfinished: boolean): Int32Array {
  const masks = new Int32Array(entryIdsByText.size);
  tokens.forEach((token, tokenIndex) => {
    const isLastToken = tokenIndex === tokens.length - 1;
    for (const { itemIndexes } of listPostingLists(token, isUnfinished && isLastToken)) {
      for (const entryId of itemIndexes) masks[entryId] = (masks[entryId] ?? 0) | (1 << tokenIndex);
    }
  });
  return masks;
}

import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { joinText } from '@/domain/text/joinText';

/** Part numbers repeat across colors, forms and fittings, so the label holds all three fields. */
export function describeItem(item: CatalogItem): string {
  return joinText([item.partNumber, item.name, item.spec], ', ');
}

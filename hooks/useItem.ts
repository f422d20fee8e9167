import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLanguage } from '@/hooks/useLanguage';
import { selectItemFinder } from '@/redux/selectors/catalogSelectors';

/** Returns the item in the app's language, or undefined when it is deleted or hidden. */
export function useItem(itemId: string | undefined): CatalogItem | undefined {
  const language = useLanguage();
  return useAppSelector((state) =>
    itemId === undefined ? undefined : selectItemFinder(state, language)(itemId),
  );
}

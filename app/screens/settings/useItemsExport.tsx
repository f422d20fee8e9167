import { MessageSheet } from '@/components/sheets/MessageSheet';
import { buildItemsCsv, exceedsImportLimit } from '@/domain/csv/buildItemsCsv';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useLanguage, useText } from '@/hooks/useLanguage';
import { useSheet } from '@/hooks/useSheet';
import { selectOwnItems } from '@/redux/selectors/catalogSelectors';
import { shareCsv } from '@/redux/thunks/csvThunks';

/** Returns a function that shares the own items as CSV; without any, the file is a template. */
export function useItemsExport(): () => Promise<void> {
  const { csvImport: text } = useText();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { showSheet } = useSheet();
  const ownItems = useAppSelector(selectOwnItems);

  return async () => {
    const csvText = buildItemsCsv(ownItems, language);
    if (exceedsImportLimit(csvText)) showSheet(<MessageSheet {...text.exportTooLarge} />);
    else await dispatch(shareCsv('items', csvText));
  };
}

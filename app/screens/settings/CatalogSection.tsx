import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useItemsExport } from '@/app/screens/settings/useItemsExport';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useText } from '@/hooks/useLanguage';
import { useSheet } from '@/hooks/useSheet';
import { selectOwnItems } from '@/redux/selectors/catalogSelectors';
import { resetPresets } from '@/redux/slices/itemsSlice';

export function CatalogSection(): ReactElement {
  const { settings: text, csvImport, tabs, common } = useText();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showSheet } = useSheet();
  const { isRunning, runTask } = useExclusiveTask();
  const exportItems = useItemsExport();
  const ownItemCount = useAppSelector((state) => selectOwnItems(state).length);
  const changedPresetCount = useAppSelector((state) => state.items.length) - ownItemCount;

  function askToReset(): void {
    showSheet(
      <ConfirmSheet
        icon="refresh"
        title={text.resetTitle}
        message={text.resetMessage}
        confirmLabel={text.reset}
        onConfirm={() => dispatch(resetPresets())}
      />,
    );
  }

  return (
    <>
      <SectionLabel label={tabs.Catalog} />
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title={csvImport.title}
          detail={csvImport.summary}
          onPress={() => navigation.navigate('CsvImport')}
        />
        <ListRow
          icon="share-outline"
          title={csvImport.exportItems}
          detail={common.formatItemCount(ownItemCount)}
          isLoading={isRunning}
          onPress={() => runTask(exportItems)}
        />
        <ListRow
          icon="refresh"
          tone="error"
          title={text.resetPresets}
          detail={text.formatChangedPresets(changedPresetCount)}
          accessory={null}
          onPress={askToReset}
        />
      </ListCard>
    </>
  );
}

import { useState, type ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { CsvPreviewList } from '@/app/screens/settings/CsvPreviewList';
import { describeCsvError } from '@/app/screens/settings/describeCsvError';
import { useItemsExport } from '@/app/screens/settings/useItemsExport';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { MessageSheet } from '@/components/sheets/MessageSheet';
import { useProgressSheet } from '@/components/sheets/useProgressSheet';
import type { ItemImportPlan } from '@/domain/csv/planItemImport';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useText } from '@/hooks/useLanguage';
import { useSheet } from '@/hooks/useSheet';
import { pickItemsCsv, saveImportedItems } from '@/redux/thunks/csvThunks';

export function CsvImportScreen({ navigation }: StackScreenProps<'CsvImport'>): ReactElement {
  const translation = useText();
  const text = translation.csvImport;
  const dispatch = useAppDispatch();
  const { showSheet, hideSheet } = useSheet();
  const createProgressListener = useProgressSheet();
  const { runTask } = useExclusiveTask();
  const exportItems = useItemsExport();
  const [preview, setPreview] = useState<{ fileName: string; plan: ItemImportPlan } | null>(null);

  async function pickFile(): Promise<void> {
    const result = await dispatch(pickItemsCsv(createProgressListener(text.reading)));
    hideSheet();
    if (result.status === 'canceled') return;
    if (result.status === 'planned') return setPreview(result);
    const causes =
      result.status === 'rejected'
        ? result.errors.map((error) => describeCsvError(error, translation))
        : [text.unreadable];
    showSheet(<MessageSheet tone="error" title={text.rejectedTitle} message={causes.join('\n')} />);
  }

  async function importPlan({ itemsToSave }: ItemImportPlan): Promise<void> {
    await dispatch(saveImportedItems(itemsToSave, createProgressListener(text.importing)));
    hideSheet();
    navigation.goBack();
  }

  if (!preview) {
    return (
      <Screen title={text.title}>
        <EmptyState icon="document-text" title={text.introTitle} message={text.introMessage}>
          <Button
            icon="folder-open-outline"
            label={text.chooseFile}
            onPress={() => runTask(pickFile)}
          />
          <Button
            variant="outlined"
            icon="share-outline"
            label={text.getTemplate}
            onPress={() => runTask(exportItems)}
          />
        </EmptyState>
      </Screen>
    );
  }

  const saveCount = preview.plan.itemsToSave.length;
  return (
    <Screen
      title={text.previewTitle}
      headerAccessory={
        <Button variant="text" label={text.chooseAnother} onPress={() => runTask(pickFile)} />
      }
      footer={
        <Button
          icon="download-outline"
          label={saveCount > 0 ? text.formatImport(saveCount) : text.nothingToImport}
          disabled={saveCount === 0}
          onPress={() => runTask(() => importPlan(preview.plan))}
        />
      }
    >
      <CsvPreviewList {...preview} />
    </Screen>
  );
}

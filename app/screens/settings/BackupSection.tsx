import type { ReactElement } from 'react';

import { BackupImportSheet } from '@/app/screens/settings/BackupImportSheet';
import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { MessageSheet } from '@/components/sheets/MessageSheet';
import { useProgressSheet } from '@/components/sheets/useProgressSheet';
import { joinText } from '@/domain/text/joinText';
import type { UserData } from '@/domain/userData';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useText } from '@/hooks/useLanguage';
import { useSheet } from '@/hooks/useSheet';
import { showToast } from '@/redux/slices/toastSlice';
import { exportBackup, importBackup, pickBackup } from '@/redux/thunks/backupThunks';

export function BackupSection(): ReactElement {
  const { backup: text, dates } = useText();
  const dispatch = useAppDispatch();
  const { showSheet, hideSheet } = useSheet();
  const createProgressListener = useProgressSheet();
  const exportTask = useExclusiveTask();
  const importTask = useExclusiveTask();
  const lastExportStartedAt = useAppSelector((state) => state.settings.lastExportStartedAt);
  const exportDetail = lastExportStartedAt
    ? text.formatLastExport(dates.formatFullDate(new Date(lastExportStartedAt)))
    : text.neverExported;

  async function exportData(): Promise<void> {
    const result = await dispatch(exportBackup());
    if (result === 'shared') return;
    showSheet(
      <MessageSheet title={text.exportFailedTitle} message={text.exportFailures[result]} />,
    );
  }

  async function replaceData(data: UserData): Promise<void> {
    const showProgress = createProgressListener(text.importing);
    showProgress(0);
    const result = await dispatch(importBackup(data, showProgress));
    if (result !== 'saved') return showSheet(<MessageSheet {...text.importFailures[result]} />);
    hideSheet();
    dispatch(showToast({ key: 'backupImported' }));
  }

  async function pickFile(): Promise<void> {
    const result = await dispatch(pickBackup(createProgressListener(text.checking)));
    if (result.status === 'valid') {
      showSheet(
        <BackupImportSheet
          data={result.data}
          exportedAt={result.exportedAt}
          onConfirm={() => importTask.runTask(() => replaceData(result.data))}
        />,
      );
    } else if (result.status === 'rejected') {
      const message = joinText(
        [text.rejections[result.cause], result.detail, text.nothingChanged],
        '\n',
      );
      showSheet(<MessageSheet tone="error" title={text.rejectedTitle} message={message} />);
    }
  }

  return (
    <>
      <SectionLabel label={text.section} />
      <ListCard>
        <ListRow
          icon="share-outline"
          tone="secondary"
          title={text.export}
          detail={exportDetail}
          isLoading={exportTask.isRunning}
          onPress={() => exportTask.runTask(exportData)}
        />
        <ListRow
          icon="download-outline"
          tone="secondary"
          title={text.import}
          detail={text.importSummary}
          onPress={() => importTask.runTask(pickFile)}
        />
        <AppText variant="detail" color="textSecondary" className="p-3">
          {text.onlyCopy}
        </AppText>
      </ListCard>
    </>
  );
}

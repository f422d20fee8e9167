import { useState, type ReactElement } from 'react';

import { ErrorScreen } from '@/app/screens/startup/ErrorScreen';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useText } from '@/hooks/useLanguage';
import { exportBackup, type BackupExportResult } from '@/redux/thunks/backupThunks';

export function RecoveryScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const text = useText();
  const dispatch = useAppDispatch();
  const { isRunning, runTask } = useExclusiveTask();
  const [exportResult, setExportResult] = useState<BackupExportResult>('shared');

  return (
    <ErrorScreen
      icon="construct"
      title={text.app.renderErrorTitle}
      message={text.app.renderErrorMessage}
    >
      {exportResult !== 'shared' && (
        <Notice tone="error" message={text.backup.exportFailures[exportResult]} />
      )}
      <Button icon="refresh" label={text.common.retry} onPress={onRetry} />
      <Button
        variant="outlined"
        icon="share-outline"
        label={text.backup.export}
        isLoading={isRunning}
        onPress={() => runTask(() => dispatch(exportBackup()).then(setExportResult))}
      />
    </ErrorScreen>
  );
}

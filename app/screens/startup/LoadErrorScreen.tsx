import type { ReactElement } from 'react';

import { ErrorScreen } from '@/app/screens/startup/ErrorScreen';
import { Notice } from '@/components/Notice';
import { useText } from '@/hooks/useLanguage';
import type { LoadFailure } from '@/storage/readStorage';

/** Offers no retry: on iOS a second read in the same process can return nothing without an error. */
export function LoadErrorScreen({ failure }: { failure: LoadFailure }): ReactElement {
  const { app: text } = useText();
  return (
    <ErrorScreen
      icon="folder-open"
      title={text.loadErrorTitle}
      message={text.loadFailures[failure]}
    >
      <Notice tone="secondary" message={text.loadErrorAdvice} />
    </ErrorScreen>
  );
}

import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';

export function SectionLabel({ label }: { label: string }): ReactElement {
  return (
    <AppText role="heading" variant="section" color="textSecondary" className="px-1.5 pt-2.5">
      {label}
    </AppText>
  );
}

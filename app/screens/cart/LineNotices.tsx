import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Notice } from '@/components/Notice';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { dismissLineNotices } from '@/redux/slices/lineNoticesSlice';

export function LineNotices(): ReactElement | null {
  const { cart: text, common } = useText();
  const dispatch = useAppDispatch();
  const notices = useAppSelector((state) => state.lineNotices);
  if (notices.length === 0) return null;

  const message = notices
    .map(
      ({ partNumber, reason }) =>
        `${partNumber || text.unknownItem}: ${text.lineNoticeReasons[reason]}`,
    )
    .join('\n');
  return (
    <ScrollView className="z-10 max-h-40 shrink-0 grow-0" contentContainerClassName="px-3 py-1">
      <Notice
        title={text.lineNoticesTitle}
        message={message}
        action={{ label: common.ok, onPress: () => dispatch(dismissLineNotices()) }}
      />
    </ScrollView>
  );
}

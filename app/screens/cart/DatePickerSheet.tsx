import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet, SheetHeading } from '@/components/sheets/Sheet';
import { formatLocalDate, parseLocalDate } from '@/domain/dates/localDate';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useLanguage, useText } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { useSheet } from '@/hooks/useSheet';
import { useThemeColors } from '@/hooks/useThemeColors';
import { setDeliveryDate } from '@/redux/slices/cartSlice';

function PickerContainer({ children }: { children: ReactNode }): ReactElement {
  const text = useText();
  const { hideSheet } = useSheet();
  return (
    <Sheet onDismiss={hideSheet}>
      <SheetHeading title={text.cart.chooseDate} />
      {children}
      <Button variant="outlined" tone="textPrimary" label={text.common.done} onPress={hideSheet} />
    </Sheet>
  );
}

export function DatePickerSheet({ localDate }: { localDate: string }): ReactElement {
  const { DatePicker } = useServices();
  const dispatch = useAppDispatch();
  const { hideSheet } = useSheet();

  function selectDate(date: Date): void {
    dispatch(setDeliveryDate(formatLocalDate(date)));
  }

  return (
    <DatePicker
      initialDate={parseLocalDate(localDate)}
      language={useLanguage()}
      accentColor={useThemeColors().primary}
      onSelect={selectDate}
      onClose={hideSheet}
      Container={PickerContainer}
    />
  );
}

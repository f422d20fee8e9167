import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, useColorScheme } from 'react-native';

import type { DatePickerProps } from '@/services/types';

// Neither picker has a minimum date, which would make "Use anyway" unreachable.

function AndroidDatePicker({ initialDate, onSelect, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      onValueChange(_event, date) {
        onSelect(date);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

/** Stays open after a change, since turning the month and year wheels also reports a date. */
function IosDatePicker({
  initialDate,
  language,
  accentColor,
  onSelect,
  Container,
}: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const themeVariant = useColorScheme() === 'dark' ? 'dark' : 'light';

  function selectDate(_event: unknown, date: Date): void {
    setSelectedDate(date);
    onSelect(date);
  }

  return (
    <Container>
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        locale={language}
        accentColor={accentColor}
        themeVariant={themeVariant}
        onValueChange={selectDate}
        style={{ alignSelf: 'center' }}
      />
    </Container>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

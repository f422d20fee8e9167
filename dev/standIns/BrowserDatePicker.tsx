import type { ReactElement } from 'react';

import { formatLocalDate, parseLocalDate } from '@/domain/dates/localDate';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { DatePickerProps } from '@/services/types';

export function BrowserDatePicker({
  initialDate,
  onSelect,
  Container,
}: DatePickerProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Container>
      <input
        type="date"
        defaultValue={formatLocalDate(initialDate)}
        max="9999-12-31"
        onChange={({ target }) => target.value !== '' && onSelect(parseLocalDate(target.value))}
        style={{
          padding: 16,
          borderRadius: 14,
          font: '700 20px system-ui',
          colorScheme: 'light dark',
          color: colors.textPrimary,
          background: colors.inputBackground,
        }}
      />
    </Container>
  );
}

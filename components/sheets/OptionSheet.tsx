import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet, SheetHeading } from '@/components/sheets/Sheet';
import { useSheet } from '@/hooks/useSheet';

interface OptionSheetProps<Value> {
  title: string;
  icon: IconName;
  options: { value: Value; title: string; detail?: string }[];
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
  children?: ReactNode;
}

export function OptionSheet<Value extends string | null>({
  title,
  icon,
  options,
  selectedValue,
  onSelect,
  children,
}: OptionSheetProps<Value>): ReactElement {
  const { hideSheet } = useSheet();

  function selectOption(value: Value): void {
    hideSheet();
    onSelect(value);
  }

  return (
    <Sheet onDismiss={hideSheet}>
      <SheetHeading title={title} />
      {options.map(({ value, ...rowProps }) => {
        const isSelected = value === selectedValue;
        return (
          <Card key={String(value)} isSelected={isSelected}>
            <ListRow
              {...rowProps}
              icon={icon}
              isSelected={isSelected}
              accessory={isSelected ? <Icon name="checkmark-circle" color="primary" /> : null}
              onPress={() => selectOption(value)}
            />
          </Card>
        );
      })}
      {children}
    </Sheet>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { describeCsvError } from '@/app/screens/settings/describeCsvError';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { ItemText } from '@/components/items/ItemSummary';
import { List } from '@/components/List';
import { Pill } from '@/components/Pill';
import type { Tone } from '@/components/tones';
import type { ItemImportPlan, ItemImportRow, ItemImportStatus } from '@/domain/csv/planItemImport';
import { useText } from '@/hooks/useLanguage';
import { formatNumber } from '@/locales/formatNumber';

const STATUSES = ['new', 'changed', 'unchanged', 'rejected'] as const;

const STATUS_TONES: Record<ItemImportStatus, Tone> = {
  new: 'secondary',
  changed: 'warning',
  unchanged: 'textSecondary',
  rejected: 'error',
};

function PreviewRow({ row }: { row: ItemImportRow }): ReactElement {
  const text = useText();
  return (
    <Card className="flex-row items-center gap-3 px-3 py-2.5">
      {row.status === 'rejected' ? (
        <AppText variant="message" className="flex-1">
          {describeCsvError(row.error, text)}
        </AppText>
      ) : (
        <ItemText
          item={row.item}
          caption={`${text.catalog.groups[row.item.category]} · ${text.units.names[row.item.unit]}`}
        />
      )}
      <View className="items-end gap-1">
        <Pill tone={STATUS_TONES[row.status]} label={text.csvImport.statuses[row.status]} />
        <AppText variant="detail" color="textSecondary" maxFontSizeMultiplier={2}>
          {text.csvImport.formatRowNumber(row.rowNumber)}
        </AppText>
      </View>
    </Card>
  );
}

export function CsvPreviewList({
  fileName,
  plan,
}: {
  fileName: string;
  plan: ItemImportPlan;
}): ReactElement {
  const { csvImport: text } = useText();
  // The filter belongs to one plan, so another file starts unfiltered.
  const [filter, setFilter] = useState<{ plan: ItemImportPlan; status: ItemImportStatus } | null>(
    null,
  );
  const shownStatus = filter?.plan === plan ? filter.status : null;
  const rows = shownStatus ? plan.rows.filter((row) => row.status === shownStatus) : plan.rows;

  return (
    <List
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item: row }) => <PreviewRow row={row} />}
      ListHeaderComponent={
        <Card className="mb-2 px-3 pb-1.5 pt-3">
          <AppText variant="strong">{fileName}</AppText>
          <AppText variant="detail" color="textSecondary" className="pb-1">
            {text.previewHint}
          </AppText>
          <ChipGroup>
            {STATUSES.map((status) => (
              <Chip
                key={status}
                label={`${text.statuses[status]} ${formatNumber(plan.counts[status])}`}
                isSelected={status === shownStatus}
                onPress={() => setFilter(status === shownStatus ? null : { plan, status })}
              />
            ))}
          </ChipGroup>
        </Card>
      }
    />
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PictogramTile } from '@/components/pictograms/PictogramTile';
import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { getPictogram } from '@/domain/catalog/families';
import { joinText } from '@/domain/text/joinText';

interface ItemTextProps {
  item: Pick<CatalogItem, 'partNumber' | 'name' | 'spec' | 'maker'>;
  caption?: string;
}

/** Wraps instead of truncating: a part number is always shown whole. */
export function ItemText({ item, caption }: ItemTextProps): ReactElement {
  const detail = joinText([item.spec, item.maker], ' · ');
  return (
    <View className="flex-1">
      <AppText variant="partNumber">{item.partNumber}</AppText>
      {item.name !== item.partNumber && <AppText variant="detail">{item.name}</AppText>}
      {detail !== '' && (
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      )}
      {caption !== undefined && (
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      )}
    </View>
  );
}

export function ItemSummary({
  item,
  caption,
}: {
  item: CatalogItem;
  caption?: string;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <PictogramTile pictogram={getPictogram(item)} category={item.category} />
      <ItemText item={item} caption={caption} />
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PictogramTile } from '@/components/pictograms/PictogramTile';
import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { getPictogram } from '@/domain/catalog/families';

interface ItemTextProps {
  item: Pick<CatalogItem, 'partNumber' | 'name' | 'spec' | 'maker'>;
  caption?: string;
}

/** Wraps instead of truncating: a part number is always shown whole. */
export function ItemText({ item, caption }: ItemTextProps): ReactElement {
  return (
    <View className="flex-1">
      <AppText variant="rowTitle">{item.partNumber}</AppText>
      {item.name !== item.partNumber && <AppText variant="detail">{item.name}</AppText>}
      {item.spec !== '' && (
        <AppText variant="detail" color="textSecondary">
          {item.spec}
        </AppText>
      )}
      {item.maker !== '' && (
        <AppText variant="caption" color="textSecondary">
          {item.maker}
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

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { ItemActions } from '@/app/screens/item/ItemActions';
import { ItemOrders } from '@/app/screens/item/ItemOrders';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, Divider, ListCard } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { Stepper } from '@/components/items/Stepper';
import { PictogramTile } from '@/components/pictograms/PictogramTile';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { isOwnItem, type CatalogItem } from '@/domain/catalog/catalogItem';
import { getPictogram } from '@/domain/catalog/families';
import { useAppSelector } from '@/hooks/useAppStore';
import { useItem } from '@/hooks/useItem';
import { useText } from '@/hooks/useLanguage';
import { selectCartLine } from '@/redux/selectors/cartSelectors';

function OriginPill({ item }: { item: CatalogItem }): ReactElement {
  const { item: text } = useText();
  if (isOwnItem(item)) return <Pill tone="secondary" label={text.ownItem} />;
  if (item.editedFromPreset) return <Pill tone="warning" label={text.editedPreset} />;
  return <Pill tone="textSecondary" label={text.preset} />;
}

function ItemCard({ item }: { item: CatalogItem }): ReactElement {
  const text = useText();
  const line = useAppSelector((state) => selectCartLine(state, item.id));
  return (
    <Card isSelected={line !== undefined}>
      <View className="flex-row items-center gap-4 p-3">
        <PictogramTile pictogram={getPictogram(item)} category={item.category} size={80} />
        <View className="flex-1 items-start gap-1">
          <AppText variant="heading" selectable>
            {item.partNumber}
          </AppText>
          <AppText>{item.name}</AppText>
          <OriginPill item={item} />
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between py-2 pl-3 pr-2">
        <AppText variant="label">{text.item.inCart}</AppText>
        <Stepper item={item} line={line} />
      </View>
    </Card>
  );
}

function ItemFieldList({ item }: { item: CatalogItem }): ReactElement {
  const { item: text, catalog, units, common } = useText();
  return (
    <ListCard>
      {item.spec !== '' && <DetailRow label={text.fields.spec} value={item.spec} />}
      {item.maker !== '' && <DetailRow label={text.fields.maker} value={item.maker} />}
      <DetailRow label={text.fields.category} value={catalog.groups[item.category]} />
      <DetailRow label={text.fields.unit} value={units.names[item.unit]} />
      <DetailRow label={text.fields.step} value={units.formatQuantity(item.step, item.unit)} />
      <DetailRow
        label={text.fields.isCutLength}
        value={item.isCutLength ? common.yes : common.no}
      />
      {item.note !== '' && <DetailRow label={text.fields.note} value={item.note} />}
    </ListCard>
  );
}

export function ItemDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ItemDetail'>): ReactElement {
  const text = useText();
  const { itemId } = route.params;
  // The item is undefined while the screen closes after a deletion.
  const item = useItem(itemId);

  return (
    <Screen
      title={text.item.detailTitle}
      footer={
        <Button
          icon="create-outline"
          label={text.item.edit}
          onPress={() => navigation.navigate('ItemEditor', { itemId })}
        />
      }
    >
      {item && (
        <ScrollContent>
          <ItemCard item={item} />
          <ItemFieldList item={item} />
          <ItemOrders itemId={itemId} />
          <ItemActions item={item} />
        </ScrollContent>
      )}
    </Screen>
  );
}

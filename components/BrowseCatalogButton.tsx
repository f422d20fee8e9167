import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useText } from '@/hooks/useLanguage';

export function BrowseCatalogButton(): ReactElement {
  const navigation = useNavigation();
  const text = useText();
  return (
    <Button
      icon="grid-outline"
      label={text.catalog.browse}
      onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' })}
    />
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';

const OPACITIES = [1, 0.7, 0.4];

/** Holds the shape of the list until the first orders are loaded. */
export function OrderSkeletons(): ReactElement {
  return (
    <View aria-hidden className="gap-2">
      {OPACITIES.map((opacity) => (
        <View key={opacity} style={{ opacity }}>
          <Card className="flex-row items-center gap-3 p-3">
            <View className="h-12 w-12 rounded-xl bg-secondaryTint" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-1/2 rounded-full bg-divider" />
              <View className="h-3 w-3/4 rounded-full bg-inputBackground" />
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}

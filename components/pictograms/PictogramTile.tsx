import type { ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Category } from '@/constants/categories';
import { tileColors } from '@/constants/pictogramColors';
import type { Pictogram } from '@/domain/catalog/pictogram';

import { DRAWINGS_BY_SHAPE } from './drawingsByShape';
import { VIEW_BOX_SIZE } from './geometry';

const CORNER_RADIUS_RATIO = 12 / 44;

interface PictogramTileProps {
  pictogram: Pictogram;
  category: Category;
  size?: number;
}

/** A product drawing on a tile tinted by category. Decorative: screen readers skip it. */
export function PictogramTile({
  pictogram,
  category,
  size = 44,
}: PictogramTileProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { background, tones } = tileColors[colorScheme][category];
  const { shape, colors, count } = pictogram;
  const layers = DRAWINGS_BY_SHAPE[shape]({ colors, count, tones });

  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * CORNER_RADIUS_RATIO,
        backgroundColor: background,
      }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        {layers.map((layer, index) => (
          <Path key={`${shape}-${index}`} strokeLinecap="round" strokeLinejoin="round" {...layer} />
        ))}
      </Svg>
    </View>
  );
}

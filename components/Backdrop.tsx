import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

/** Distances below the status bar. Secondary text reaches 4.5:1 once the band is half faded. */
const HALF_FADED_OFFSET = 76;
const FADED_OFFSET = 230;

/** An amber band with conduit runs that fades into the page. */
export function Backdrop(): ReactElement {
  const colors = useThemeColors();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const height = top + FADED_OFFSET;

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute left-0 right-0 top-0 bg-backdrop"
      style={{ height }}
    >
      <Svg width={width} height={height} fill="none" strokeWidth={7}>
        <Path
          stroke={colors.backdropHighlight}
          d={`M88 0V${top + 10}q0 18-18 18H0M${width - 136} 0V${top + 34}q0 18 18 18H${width}`}
        />
        <Path
          stroke={colors.backdropLine}
          d={`M102 0V${top + 16}q0 26-26 26H0M${width - 122} 0V${top - 20}q0 18 18 18H${width}`}
        />
      </Svg>
      <LinearGradient
        style={StyleSheet.absoluteFill}
        colors={[`${colors.background}00`, `${colors.background}80`, colors.background]}
        locations={[(top + 24) / height, (top + HALF_FADED_OFFSET) / height, 1]}
      />
    </View>
  );
}

import type { ReactElement } from 'react';
import { Image, useColorScheme, View } from 'react-native';

import darkSplashImage from '@/assets/images/splash-dark.png';
import lightSplashImage from '@/assets/images/splash.png';

/** Equal to `imageWidth` of the native splash screen in app.json, which this view continues. */
const IMAGE_SIZE = 160;

export function SplashScreen(): ReactElement {
  const source = useColorScheme() === 'dark' ? darkSplashImage : lightSplashImage;
  return (
    <View className="flex-1 items-center justify-center bg-background">
      <Image
        role="img"
        aria-label="Sparkslip"
        source={source}
        style={{ width: IMAGE_SIZE, height: IMAGE_SIZE }}
      />
    </View>
  );
}

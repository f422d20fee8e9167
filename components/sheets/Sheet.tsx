import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { TINT_CLASSES, type Tone } from '@/components/tones';
import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useText } from '@/hooks/useLanguage';

interface SheetProps {
  /** Omitted for a sheet that needs an answer. */
  onDismiss?(): void;
  children: ReactNode;
}

/** Drawn in the view tree: a native modal would hide toasts and can hang the share sheet. */
export function Sheet({ onDismiss, children }: SheetProps): ReactElement {
  const text = useText();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss?.();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Animated.View
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
      style={StyleSheet.absoluteFill}
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
    >
      <View className="absolute inset-0 bg-black/50">
        {onDismiss && (
          <Pressable
            role="button"
            aria-label={text.common.close}
            onPress={onDismiss}
            className="min-h-12 flex-1"
          />
        )}
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          justifyContent: 'flex-end',
          paddingTop: insets.top + 24,
          pointerEvents: 'box-none',
        }}
      >
        <Animated.View
          entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
          exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
          style={{ flexShrink: 1 }}
        >
          <View
            className="shrink rounded-t-sheet bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="my-2.5 h-1 w-10 self-center rounded-full bg-divider" />
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerClassName="gap-2 px-5 pb-4 pt-1"
            >
              {children}
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

export interface SheetHeadingProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
}

export function SheetHeading({
  title,
  message,
  icon,
  tone = 'primary',
}: SheetHeadingProps): ReactElement {
  return (
    <View className="items-center gap-1 pb-2">
      {icon && (
        <View
          className={`mb-2 h-16 w-16 items-center justify-center rounded-full ${TINT_CLASSES[tone]}`}
        >
          <Icon name={icon} color={tone} size={30} />
        </View>
      )}
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" className="text-center">
          {message}
        </AppText>
      )}
    </View>
  );
}

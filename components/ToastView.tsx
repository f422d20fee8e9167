import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ANIMATION_DURATION_MS, shadows } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { dismissToast, type Toast } from '@/redux/slices/toastSlice';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const text = useText();
  const dispatch = useAppDispatch();
  const { undoAction, isWarning } = toast;
  const template = text.toasts[toast.key];
  const message = typeof template === 'string' ? template : template(toast.count ?? 0);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const durationMs = toast.undoAction || toast.isWarning ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(() => dispatch(dismissToast()), durationMs);
    return () => clearTimeout(timeout);
  }, [dispatch, message, toast]);

  return (
    <Animated.View
      entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
      style={{ position: 'absolute', left: 12, right: 12, bottom: 8 }}
    >
      <View
        role="alert"
        style={shadows.floating}
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-control bg-textPrimary pl-4"
      >
        <Icon
          name={isWarning ? 'warning' : 'checkmark-circle'}
          color={isWarning ? 'warningTint' : 'secondaryTint'}
          size={20}
        />
        <AppText
          variant="label"
          color="surface"
          className="flex-1 py-2.5 pr-3"
          maxFontSizeMultiplier={2}
        >
          {message}
        </AppText>
        {undoAction && (
          <Pressable
            role="button"
            aria-label={text.common.undo}
            onPress={() => dispatch(undoAction)}
            className="min-h-12 min-w-12 justify-center px-4 active:opacity-60"
          >
            <AppText
              variant="label"
              color="primaryTint"
              className="underline"
              maxFontSizeMultiplier={2}
            >
              {text.common.undo}
            </AppText>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}

/** Each screen holds one, so that the toast sits above that screen's footer or tab bar. */
export function ToastView(): ReactElement | null {
  const isFocused = useIsFocused();
  const toast = useAppSelector((state) => (isFocused ? state.toast : null));
  return toast && <ToastCard toast={toast} />;
}

import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/Backdrop';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { HeaderCard } from '@/components/HeaderCard';
import { StorageBanners } from '@/components/StorageBanners';
import { ToastView } from '@/components/ToastView';
import { useThemeColors } from '@/hooks/useThemeColors';

interface ScreenProps {
  title: string;
  /** A tab has no back button, and the tab bar takes its bottom inset. */
  isTab?: boolean;
  headerAccessory?: ReactNode;
  headerContent?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Set where a tap puts a new control under the finger. Each new value restarts `DoubleTapGuard`. */
  tapGuardKey?: string;
  children: ReactNode;
}

/** Softens the edge at which the content scrolls under the footer. */
function FooterFade(): ReactElement {
  const { background } = useThemeColors();
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      style={{
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        height: 18,
        pointerEvents: 'none',
      }}
    />
  );
}

export function Screen({
  title,
  isTab = false,
  headerAccessory,
  headerContent,
  footer,
  tapGuardKey,
  children,
}: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: isTab ? 0 : insets.bottom }}>
      <Backdrop />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
        <HeaderCard
          title={title}
          onBack={isTab ? undefined : () => navigation.goBack()}
          accessory={headerAccessory}
        >
          {headerContent}
        </HeaderCard>
        <StorageBanners />
        <View className="flex-1">
          {children}
          {footer ? <FooterFade /> : null}
          <ToastView />
        </View>
        {footer ? <View className="gap-2 px-3 pb-2.5 pt-1">{footer}</View> : null}
      </KeyboardAvoidingView>
      {tapGuardKey !== undefined && <DoubleTapGuard key={tapGuardKey} />}
    </View>
  );
}

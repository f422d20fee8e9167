import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';

import type { TabParams } from '@/app/navigation/routes';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { selectCartLineCount } from '@/redux/selectors/cartSelectors';

type TabName = keyof TabParams;

const TAB_ICONS: Record<TabName, { focused: IconName; unfocused: IconName }> = {
  Catalog: { focused: 'grid', unfocused: 'grid-outline' },
  Frequent: { focused: 'star', unfocused: 'star-outline' },
  Cart: { focused: 'cart', unfocused: 'cart-outline' },
  History: { focused: 'time', unfocused: 'time-outline' },
  Settings: { focused: 'settings', unfocused: 'settings-outline' },
};

interface TabButtonProps {
  name: TabName;
  isFocused: boolean;
  onPress(): void;
}

/** The Cart button subscribes to the line count itself, so a change renders no navigator. */
function TabButton({ name, isFocused, onPress }: TabButtonProps): ReactElement {
  const text = useText();
  const badgeCount = useAppSelector((state) => (name === 'Cart' ? selectCartLineCount(state) : 0));
  const color = isFocused ? 'primary' : 'textSecondary';
  return (
    <Pressable
      role="tab"
      aria-label={text.tabs[name]}
      aria-selected={isFocused}
      aria-valuetext={badgeCount > 0 ? text.common.formatLineCount(badgeCount) : undefined}
      onPress={onPress}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 pt-1 active:opacity-60"
    >
      <Icon name={TAB_ICONS[name][isFocused ? 'focused' : 'unfocused']} color={color} size={24} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {text.tabs[name]}
      </AppText>
      {badgeCount > 0 && (
        <View className="absolute left-1/2 top-0.5 ml-1 min-w-5 items-center rounded-full bg-primary px-1.5 py-0.5">
          <AppText variant="caption" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {badgeCount}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  function selectTab({ key, name }: { key: string; name: string }): void {
    // The event lets the focused tab's list scroll to its top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      className="flex-row border-t border-divider bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          isFocused={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

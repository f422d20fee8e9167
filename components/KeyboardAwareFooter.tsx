import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/Button';
import { useText } from '@/hooks/useLanguage';

/** While the user types, replaces a tall footer with one button that closes the keyboard. */
export function KeyboardAwareFooter({ children }: { children: ReactNode }): ReactElement {
  const text = useText();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  if (!isKeyboardVisible) return <>{children}</>;
  return (
    <View className="-my-2 items-end">
      <Button
        variant="text"
        icon="chevron-down"
        label={text.common.done}
        onPress={Keyboard.dismiss}
      />
    </View>
  );
}

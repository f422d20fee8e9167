import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';

import { listStyles } from '@/constants/theme';
import { useScrollToFocusedInput } from '@/hooks/useScrollToFocusedInput';

export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useScrollToFocusedInput(() => scrollViewRef.current);
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      style={listStyles.underHeader}
      contentContainerStyle={[listStyles.underHeaderContent, { gap: 8 }]}
    >
      {children}
    </ScrollView>
  );
}

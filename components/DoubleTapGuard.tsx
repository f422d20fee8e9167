import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_WINDOW_MS = 350;

/** Absorbs touches briefly after it mounts, so that the second tap of a double tap hits nothing. */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timeout);
  }, []);

  return isActive ? (
    <View testID="double-tap-guard" collapsable={false} className="absolute inset-0" />
  ) : null;
}

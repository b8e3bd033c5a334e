import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Makes Android Back call `onBack` instead of leaving the screen, while `isEnabled` is true. Of
 * several enabled callers, only the one that was enabled last is called.
 */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}

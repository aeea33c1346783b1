import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Makes Android's Back close a drawer or tool. The one that became active last goes first. */
export function useBackButton(onBack: () => void, isActive: boolean = true): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}

/** For a screen, which stays mounted under the next one and must then leave Back to it. */
export function useScreenBackButton(onBack: () => void, isActive: boolean): void {
  const isFocused = useIsFocused();
  useBackButton(onBack, isFocused && isActive);
}

import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import { ActiveScreen } from './activeScreen';

/** Takes Android's back button while this screen is in front. The latest to ask gets it. */
export function useBackButton(onBack: () => void, enabled = true): void {
  const listening = use(ActiveScreen) && enabled;
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!listening) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [listening]);
}

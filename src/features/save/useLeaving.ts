import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '@/features/common/confirmDiscard';

/** Asks before any way back would lose changes. Returns the way to leave once they are dealt with. */
export function useLeaving(changed: boolean, onLeft: () => void): () => void {
  const navigation = useNavigation();
  const done = useRef(false);
  usePreventRemove(changed, ({ data }) => {
    if (done.current) navigation.dispatch(data.action);
    else
      void confirmDiscard().then((yes) => {
        if (!yes) return;
        onLeft();
        navigation.dispatch(data.action);
      });
  });
  return () => {
    done.current = true;
    onLeft();
    navigation.goBack();
  };
}

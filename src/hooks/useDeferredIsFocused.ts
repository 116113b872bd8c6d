import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/** Like `useIsFocused`, but renders the caller after the navigation has been painted. */
export function useDeferredIsFocused(): boolean {
  const [isFocused, setIsFocused] = useState(useNavigation().isFocused);
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setIsFocused(true));
      return () => startTransition(() => setIsFocused(false));
    }, []),
  );
  return isFocused;
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { confirmDiscard } from '@/components/confirmAction';

/**
 * Asks for confirmation before the screen is removed while `isDirty` is true. Call the returned
 * function after a successful save, before navigating, to disable the guard.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabled.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isDisabled.current = true;
  }, []);
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '@/components/confirmAction';
import { useScreenExit, type ScreenExit } from '@/navigation/useScreenExit';

/**
 * Asks for confirmation before the screen is removed while `isDirty` is true. The returned
 * functions remove it without asking, after a successful save.
 */
export function useDiscardGuard(isDirty: boolean): ScreenExit {
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabled.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useScreenExit(() => {
    isDisabled.current = true;
  });
}

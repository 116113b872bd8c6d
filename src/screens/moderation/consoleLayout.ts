import { useWindowDimensions } from 'react-native';

const MIN_TWO_PANE_WIDTH = 760;
export const CENTERED_COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

export function useHasTwoPanes(): boolean {
  return useWindowDimensions().width >= MIN_TWO_PANE_WIDTH;
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useScreenshotBlocking } from '@/hooks/useScreenshotBlocking';
import { createStyles } from '@/theme';
import { CENTERED_COLUMN, useHasTwoPanes } from './consoleLayout';

interface ListDetailScreenProps {
  title: string;
  headerActions?: ReactNode;
  list: ReactNode;
  /** Null while nothing is selected. */
  detail: ReactElement | null;
  /** Fills the second pane while nothing is selected. Without it, the list is the only pane. */
  placeholder?: ReactElement;
  onCloseDetail: () => void;
}

/** Two panes on a wide screen. On a phone the detail replaces the list, and Back returns to it. */
export function ListDetailScreen({
  title,
  headerActions,
  list,
  detail,
  placeholder,
  onCloseDetail,
}: ListDetailScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasTwoPanes = useHasTwoPanes();
  const isListReplaced = detail !== null && !hasTwoPanes;
  const secondPane = detail ?? (hasTwoPanes ? placeholder : undefined);

  useScreenshotBlocking();
  usePreventRemove(isListReplaced, ({ data: { action } }) =>
    ['GO_BACK', 'POP'].includes(action.type) ? onCloseDetail() : navigation.dispatch(action),
  );

  return (
    <Screen header={<ScreenHeader title={title} actions={headerActions} />}>
      <View style={[styles.panes, hasTwoPanes && styles.widePanes]}>
        {!isListReplaced && <View style={secondPane ? styles.sidebar : styles.fill}>{list}</View>}
        {secondPane && (
          <View style={styles.fill}>
            <View style={styles.detail}>{secondPane}</View>
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  widePanes: { borderTopWidth: 1, borderTopColor: colors.divider },
  fill: { flex: 1 },
  sidebar: { width: 360, borderEndWidth: 1, borderEndColor: colors.divider },
  detail: { flex: 1, ...CENTERED_COLUMN },
}));

import { hasAccess } from '@carnation/contract';
import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useOptionalMe } from '@/api/me';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useNavigationTheme } from '@/navigation/useNavigationTheme';
import { FeedbackScreen } from '../settings/FeedbackScreen';

type CrashParamList = { Crash: undefined; Feedback: undefined };

const Stack = createNativeStackNavigator<CrashParamList>();

function CrashScreen({
  navigation,
}: NativeStackScreenProps<CrashParamList, 'Crash'>): ReactElement {
  const { t } = useTranslation();
  const { resetBoundary } = useErrorBoundary();
  const me = useOptionalMe();
  const canSendFeedback = me !== null && hasAccess(me, 'reader');
  return (
    <Screen
      isScrollable
      footer={
        canSendFeedback && (
          <Button
            variant="text"
            label={t('settings.feedback.title')}
            onPress={() => navigation.navigate('Feedback')}
          />
        )
      }
    >
      <EmptyState
        icon={TriangleAlert}
        title={t('settings.crash.title')}
        message={t('settings.crash.message')}
        action={{ label: t('settings.crash.restart'), onPress: resetBoundary }}
      />
    </Screen>
  );
}

/** Has its own container, because the error has unmounted the root navigator. */
export function CrashNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Crash" component={CrashScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

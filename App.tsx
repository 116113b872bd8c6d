import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/api/queryClient';
import { startApi } from '@/api/startApi';
import { OverlayHost } from '@/components/OverlayHost';
import { i18n } from '@/i18n';
import { AccountProvider } from '@/navigation/AccountProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useIncomingLinks } from '@/navigation/useIncomingLinks';
import { CrashBoundary } from '@/screens/crash/CrashBoundary';
import { AppLockGate, FirstUnlockGate } from '@/screens/safety/AppLockGate';
import type { AppServices } from '@/services/appServices';
import { ServicesProvider } from '@/services/ServicesContext';
import { ThemeProvider } from '@/theme';

interface AppProps {
  services: AppServices;
}

export default function App({ services }: AppProps): ReactElement {
  useEffect(() => startApi(services), [services]);
  useIncomingLinks();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesProvider services={services}>
              <QueryClientProvider client={queryClient}>
                <ThemeProvider>
                  <AppLockGate>
                    {/* The inner boundary keeps the session mounted, so that it can offer feedback. */}
                    <CrashBoundary>
                      <AccountProvider>
                        <CrashBoundary>
                          <FirstUnlockGate>
                            <RootNavigator />
                          </FirstUnlockGate>
                        </CrashBoundary>
                        <OverlayHost />
                      </AccountProvider>
                    </CrashBoundary>
                  </AppLockGate>
                </ThemeProvider>
              </QueryClientProvider>
            </ServicesProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

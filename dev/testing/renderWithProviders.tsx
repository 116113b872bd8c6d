import type { Me } from '@carnation/contract';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { MeContext } from '@/api/me';
import { queryClient } from '@/api/queryClient';
import { OverlayHost } from '@/components/OverlayHost';
import { navigationRef } from '@/navigation/navigationRef';
import { ServicesProvider } from '@/services/ServicesContext';
import { createSessionServices } from './sessionServices';

const APPROVED_MEMBER = { id: 'viewer', status: 'approved', role: 'member' } as Me;

/** Renders `element` for a Jest test that mocks `@/api/client`. A null `me` is signed out. */
export function renderWithProviders(
  element: ReactElement,
  { me = APPROVED_MEMBER as Me | null, services = createSessionServices('') } = {},
) {
  return render(
    <ServicesProvider services={services}>
      <QueryClientProvider client={queryClient}>
        <MeContext value={me}>{element}</MeContext>
      </QueryClientProvider>
    </ServicesProvider>,
  );
}

/** Renders a stack with one route per entry of `screens`, and opens the first. */
export function renderStack(screens: Record<string, ComponentType>) {
  const Stack = createNativeStackNavigator();
  return renderWithProviders(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <OverlayHost />
    </NavigationContainer>,
  );
}

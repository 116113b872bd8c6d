import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/types';
import { SignInEmailScreen } from './SignInEmailScreen';
import { useIsSignInNeutral } from './useIsSignInNeutral';
import { WelcomeScreen } from './WelcomeScreen';

export function SignedOutScreen(props: ScreenProps<'Welcome'>): ReactElement {
  return useIsSignInNeutral() ? <SignInEmailScreen /> : <WelcomeScreen {...props} />;
}

import type { ReactElement } from 'react';
import { useMe } from '@/api/me';
import { useAccountSynchronization } from '@/hooks/useAccountSynchronization';
import { BROWSING_STATES } from './accountStates';
import { AREAS } from './routes';

const DEFINITIONS = AREAS.flatMap(area => area.sessionComponents ?? []);

export function SessionComponents(): ReactElement {
  const { status } = useMe();
  useAccountSynchronization();
  return (
    <>
      {DEFINITIONS.map(
        ({ component: Component, states = BROWSING_STATES }, index) =>
          states.some(state => state === status) && <Component key={index} />,
      )}
    </>
  );
}

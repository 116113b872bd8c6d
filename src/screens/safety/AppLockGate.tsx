import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { BehindLockContext, useIsBehindLock } from '@/hooks/useIsBehindLock';
import { openPendingRoute } from '@/navigation/navigationRef';
import { useAppLock } from '@/stores/appLock';
import { useSession } from '@/stores/session';
import { LockScreen } from './LockScreen';

interface GateProps {
  children: ReactNode;
}

/** Hides `children` while the app is locked. They stay mounted and keep their state. */
export function AppLockGate({ children }: GateProps): ReactElement {
  const isSignedIn = useSession(session => session.token !== null);
  const isLocked = useAppLock(state => state.isLocked) && isSignedIn;

  useEffect(openPendingRoute, [isLocked]);

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        <BehindLockContext value={isLocked}>{children}</BehindLockContext>
      </View>
      {isLocked && <LockScreen />}
    </>
  );
}

/** After a locked launch, mounts `children` only once the PIN has been entered. */
export function FirstUnlockGate({ children }: GateProps): ReactNode {
  const isBehindLock = useIsBehindLock();
  const [wasUnlocked, setWasUnlocked] = useState(!isBehindLock);
  if (!isBehindLock && !wasUnlocked) {
    setWasUnlocked(true);
  }
  return wasUnlocked ? children : null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // On iOS, `display: 'none'` destroys the native views, which the stack can report as a dismissal.
  hidden:
    Platform.OS === 'ios'
      ? { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' }
      : { display: 'none' },
});

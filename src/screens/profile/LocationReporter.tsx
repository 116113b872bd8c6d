import { snapToGrid } from '@carnation/contract';
import { useCallback, useRef } from 'react';
import { reportLocation } from '@/api/location';
import { useMe } from '@/api/me';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/stores/session';

/** Keeps the member's grid cell current on the server. The exact position is never sent. */
export function LocationReporter(): null {
  const { location } = useServices();
  const { permissionStatus } = useDeviceLocation();
  const isOnline = useIsOnline();
  const isCellStored = useMe().deviceCountryCode !== null;
  const isGranted = permissionStatus === 'granted';
  const isRevoked =
    isCellStored && (permissionStatus === 'denied' || permissionStatus === 'blocked');
  // Held in memory only, so that the device stores no position.
  const reportedCellKey = useRef<string | null>(null);

  const synchronizeCell = useCallback(async () => {
    if (isGranted) {
      const { token } = useSession.getState();
      const cell = snapToGrid(await location.getCurrentPosition());
      const cellKey = `${cell.lat},${cell.lng}`;
      // A position can take longer than a sign-out.
      if (cellKey === reportedCellKey.current || token !== useSession.getState().token) {
        return;
      }
      await reportLocation(cell);
      reportedCellKey.current = cellKey;
    } else {
      reportedCellKey.current = null;
      await reportLocation(null);
    }
  }, [isGranted, location]);

  useForegroundEffect(
    useCallback(() => {
      if (isOnline && (isGranted || isRevoked)) {
        // A failure is retried on the next return to the foreground or to the network.
        synchronizeCell().catch(() => undefined);
      }
    }, [isOnline, isGranted, isRevoked, synchronizeCell]),
  );

  return null;
}

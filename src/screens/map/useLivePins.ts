import { CITY_RADIUS_KM, getDistanceKm, HOUR_MS, type City, type Pin } from '@carnation/contract';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { ApiQuery } from '@/api/hooks';
import { getClockOffsetMs, storePresenceChange, usePinsQuery } from '@/api/map';
import { useDeferredIsFocused } from '@/hooks/useDeferredIsFocused';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { getSocket } from '@/services/realtime/socket';

const getExpiryMs = (pin: Pin): number => (pin.expiresAt ? Date.parse(pin.expiresAt) : Infinity);

/** Returns the unexpired pins of `city`, kept current by `presence.changed`. */
export function useLivePins(city: City): { pins: Pin[]; query: ApiQuery<'listPins'> } {
  const isFocused = useDeferredIsFocused();
  const query = usePinsQuery(city.id, isFocused);
  const watchedCityId = isFocused ? city.id : null;

  const watchCity = useCallback(() => {
    if (getSocket().connected) {
      getSocket().emit('map.watch', { cityId: watchedCityId });
    }
  }, [watchedCityId]);
  useEffect(watchCity, [watchCity]);
  useSocketEvent('connect', () => {
    watchCity();
    if (isFocused) {
      void query.refetch();
    }
  });
  useSocketEvent('presence.changed', change => {
    const isOnMap = change.pin && getDistanceKm(city, change.pin) <= CITY_RADIUS_KM;
    storePresenceChange(city.id, isOnMap ? change : { ...change, pin: null });
  });

  const [checkedAtMs, setCheckedAtMs] = useState(Date.now);
  const clockOffsetMs = getClockOffsetMs(query);
  const serverTimeMs = Math.max(checkedAtMs, query.dataUpdatedAt) + clockOffsetMs;
  const items = query.data?.items;
  const pins = useMemo(() => {
    const livePins = items?.filter(pin => getExpiryMs(pin) > serverTimeMs) ?? [];
    // An unchanged response keeps its identity, so that its pins are not clustered again.
    return livePins.length === items?.length ? items : livePins;
  }, [items, serverTimeMs]);

  useEffect(() => {
    const nowMs = Date.now() + clockOffsetMs;
    const delayMs = pins.reduce(
      (minimum, pin) => Math.min(minimum, getExpiryMs(pin) - nowMs),
      HOUR_MS,
    );
    const timer = setTimeout(() => setCheckedAtMs(Date.now()), Math.max(1, delayMs));
    return () => clearTimeout(timer);
  }, [pins, clockOffsetMs]);

  return { pins, query };
}

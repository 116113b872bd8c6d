import {
  DAY_MS,
  endpoints,
  getLocalTimeMs,
  HOUR_MS,
  MINUTE_MS,
  resolveLocalTime,
} from '@carnation/contract';
import { getNearestCity } from '@carnation/server/modules/cities/directory';
import { EVENT_SAMPLES } from './eventSamples';
import type { Seeder } from './seedContext';

/** Returns the ISO time of `hour` on the next `weekday` after today in `timeZone`. */
function getNextTime(weekday: number, hour: number, timeZone: string): string {
  const today = new Date(getLocalTimeMs(new Date(), timeZone));
  const dayCount = ((weekday - today.getUTCDay() + 6) % 7) + 1;
  const localTimeMs = today.setUTCHours(0, 0, 0, 0) + dayCount * DAY_MS + hour * HOUR_MS;
  return resolveLocalTime(localTimeMs, timeZone).instant.toISOString();
}

export const seedEvents: Seeder = async ({ server, getMember, setMinutesAgo }) => {
  for (const [index, sample] of EVENT_SAMPLES.entries()) {
    setMinutesAgo(140 + index * 370);
    const { api } = getMember(sample.creatorName);
    const [venue, lat, lng] = sample.venue;
    const [weekday, startHour, durationHours, dateCount] = sample.schedule;
    const { timeZone } = getNearestCity({ lat, lng });
    const { items: hosts } = await api.call(endpoints.listPostDestinations);
    const host = hosts.find(({ name }) => name === sample.hostName);
    const { id } = await api.call(endpoints.createEvent, {
      ...sample,
      venue,
      lat,
      lng,
      dateCount,
      startAt: getNextTime(weekday, startHour, timeZone),
      endAt: getNextTime(weekday, startHour + durationHours, timeZone),
      hostType: host?.scope,
      hostId: host?.id,
    });
    for (const name of sample.attendeeNames.split(' ')) {
      server.clock.advance(MINUTE_MS);
      await getMember(name).api.call(endpoints.setAttendance, { id, state: 'going' });
    }
    if (sample.inviteeName) {
      await api.call(endpoints.inviteToEvent, {
        id,
        memberIds: [getMember(sample.inviteeName).id],
      });
    }
  }
};

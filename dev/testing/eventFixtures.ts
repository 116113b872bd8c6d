import { DAY_MS, endpoints, HOUR_MS } from '@carnation/contract';
import type { CommunityEvent, EndpointInput } from '@carnation/contract';
import type { TestMember } from './memberFactory';
import type { TestServer } from './testServer';

type EventInput = EndpointInput<typeof endpoints.createEvent>;

export interface EventFixtures {
  /** Returns the ISO time `offsetMs` after the server's present. */
  getTime(offsetMs: number): string;
  /** The default is two hours in Chicago, one day from now. */
  createEventInput(overrides?: Partial<EventInput>): EventInput;
  createEvent(host: TestMember, overrides?: Partial<EventInput>): Promise<CommunityEvent>;
}

export function createEventFixtures({ clock }: TestServer): EventFixtures {
  const getTime = (offsetMs: number) => new Date(clock.now().getTime() + offsetMs).toISOString();
  const createEventInput = (overrides?: Partial<EventInput>) => ({
    title: 'Quiz night',
    venue: 'Bar Lavender',
    startAt: getTime(DAY_MS),
    endAt: getTime(DAY_MS + 2 * HOUR_MS),
    lat: 41.9402,
    lng: -87.6494,
    ...overrides,
  });
  return {
    getTime,
    createEventInput,
    createEvent: (host, overrides) =>
      host.api.call(endpoints.createEvent, createEventInput(overrides)),
  };
}

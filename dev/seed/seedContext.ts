import type { LocalServer } from '../server/localServer';
import type { TestMember } from '../testing/memberFactory';

export interface SeedContext {
  server: LocalServer;
  /** Returns the member of `PROFILES_BY_CITY` with this display name. */
  getMember(displayName: string): TestMember;
  /** Sets the server's clock to `minuteCount` minutes before the present, for the next requests. */
  setMinutesAgo(minuteCount: number): void;
}

/** Adds one feature's sample content through the API. */
export type Seeder = (seed: SeedContext) => Promise<void>;

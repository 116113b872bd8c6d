import { DAY_MS, endpoints, HOUR_MS } from '@carnation/contract';
import type { Endpoint } from '@carnation/contract';
import { getTimeFromNow } from '@carnation/server/core/clock';
import { CITY_IDS } from '../seed/cityIds';
import type { TestMember } from './memberFactory';
import type { TestServer } from './testServer';

export const CHICAGO_POSITION = { lat: 41.921, lng: -87.651 };

/** Resource ids, by the path segment that precedes them in a route. */
export type ResourceIds = Record<
  | 'members'
  | 'posts'
  | 'comments'
  | 'stories'
  | 'groups'
  | 'pages'
  | 'events'
  | 'photos'
  | 'challenges'
  | 'cities',
  string
> &
  Record<string, string>;

/** Creates one of everything that a member can own. Posts, comments and the event have the text `text`. */
export async function createMemberContent(
  server: TestServer,
  { id, api }: TestMember,
  text: string,
): Promise<ResourceIds> {
  const community = { name: 'Lavender', cityId: CITY_IDS.chicago };
  const getTime = (offsetMs: number): string =>
    getTimeFromNow(server.clock, 300 * DAY_MS + offsetMs).toISOString();
  const post = await api.call(endpoints.createPost, {
    scope: 'profile',
    text,
    ...CHICAGO_POSITION,
  });
  const [comment, story, group, page, event, me, challenge] = await Promise.all([
    api.call(endpoints.createComment, { id: post.id, text }),
    api.call(endpoints.createStory, { text }),
    api.call(endpoints.createGroup, { ...community, category: 'interest', ...CHICAGO_POSITION }),
    api.call(endpoints.createPage, { ...community, type: 'bar' }),
    api.call(endpoints.createEvent, {
      title: text,
      venue: 'Park',
      startAt: getTime(0),
      endAt: getTime(HOUR_MS),
      ...CHICAGO_POSITION,
    }),
    api.call(endpoints.getMe),
    api.call(endpoints.getTodayChallenge),
  ]);
  return {
    members: id,
    posts: post.id,
    comments: comment.id,
    stories: story.id,
    groups: group.id,
    pages: page.id,
    events: event.id,
    photos: me.photos[0]?.id ?? id,
    challenges: challenge.id,
    cities: CITY_IDS.chicago,
  };
}

/** Fills the path parameters of `endpoint` from `ids`. A parameter without a resource gets the member's id. */
export function getPathParams({ path }: Endpoint, ids: ResourceIds): Record<string, string> {
  const constants: Record<string, string> = { countryCode: 'ES', targetType: 'user' };
  const segments = path.split('/');
  return Object.fromEntries(
    segments.flatMap((segment, index) =>
      segment.startsWith(':')
        ? [
            [
              segment.slice(1),
              constants[segment.slice(1)] ?? ids[segments[index - 1] ?? ''] ?? ids.members,
            ],
          ]
        : [],
    ),
  );
}

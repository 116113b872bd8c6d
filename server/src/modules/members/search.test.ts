import { DAY_MS, endpoints, getAge, getLatestBirthDate, snapToGrid } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { CITY_IDS } from '../../../../dev/seed/cityIds';
import { PREMIUM_DAY_COUNT } from '../../../../dev/testing/memberFactory';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { getCity } from '../cities/directory';
import { LOOKUP_CANDIDATE_LIMIT, SCAN_CANDIDATE_LIMIT } from './searchRepository';

const server = await setUpTestServer();
const chicago = getCity(CITY_IDS.chicago);

const getPositionNorth = distanceKm => ({
  lat: chicago.lat + distanceKm / 111.2,
  lng: chicago.lng,
});
const createMembers = optionsList => Promise.all(optionsList.map(server.createMember));
const searchAll = (viewer, input = {}) => viewer.api.listAll(endpoints.searchMembers, input);
const searchNames = async (viewer, input = {}) =>
  (await searchAll(viewer, input)).map(member => member.displayName).sort();

beforeEach(async () => {
  await server.context.db.execute(sql`delete from members`);
});

test('finds names in any script from one character, ignoring case and accents', async () => {
  const names = ['Zoë', 'Дмитрий', 'สมชาย', '王小明', 'مُحَمَّد', '100%', 'a_b\\', 'Kai 🌈'];
  const [viewer] = await createMembers([{}, ...names.map(displayName => ({ displayName }))]);
  const queries = [' ZOE ', 'МИТРИ', 'ชา', '明', 'محمد', '%', '_b\\', '🌈'];

  for (const [index, query] of queries.entries()) {
    expect(await searchNames(viewer, { query })).toEqual([names[index]]);
  }
  expect(await searchNames(viewer, { query: 'eoz' })).toEqual([]);
  expect(await searchNames(viewer, { query: '  ' })).toHaveLength(names.length);
});

test('finds each member once by any part of the current name, at the current position', async () => {
  const [viewer, target] = await createMembers([{ position: getPositionNorth(0) }, {}]);
  const { db } = server.context;
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', 'a', 'b', '🌈'),
    minLength: 1,
    maxLength: 20,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(
      textArbitrary,
      fc.nat(8),
      fc.nat(19),
      fc.constantFrom('', 'a', 'b'),
      async (name, startIndex, length, ending) => {
        await db.execute(sql`update members set search_name = ${name}, cell_lat = ${getPositionNorth(length).lat},
        cell_lng = ${chicago.lng} where id = ${target.id}`);
        const query = [...name].slice(startIndex, startIndex + length).join('') + ending;
        const expected = name.includes(query) ? await searchAll(viewer, { maxDistanceKm: 15 }) : [];
        expect(await searchAll(viewer, { query, maxDistanceKm: 15 })).toEqual(expected);
      },
    ),
    { numRuns: 60 },
  );

  await db.execute(sql`delete from accounts where id = ${target.id}`);
  expect(
    (await db.execute(sql`select from name_suffixes where member_id = ${target.id}`)).rowCount,
  ).toBe(0);
});

test('finds a member when all nearer matches of the name are unlisted', async () => {
  const [viewer] = await createMembers([
    {},
    ...Array(5).fill({ displayName: 'Robin', isPaused: true }),
    { displayName: 'Robin B', cityId: CITY_IDS.berlin },
  ]);
  expect(await searchNames(viewer, { query: 'robin', limit: 1 })).toEqual(['Robin B']);
});

test('lists no blocking, blocked, unapproved, hidden or paused member, and no protected one to a pending viewer', async () => {
  await server.context.db.execute(
    sql`update cities set is_high_risk = true where id = ${CITY_IDS.kampala}`,
  );
  const [viewer, pending, blocker, blocked, protectedMember] = await createMembers([
    {},
    { status: 'pending' },
    {},
    {},
    { cityId: CITY_IDS.kampala },
    { status: 'rejected' },
    { status: 'banned' },
    { isHidden: true },
    { isPaused: true },
  ]);
  await blocker.api.call(endpoints.blockMember, { memberId: viewer.id });
  await viewer.api.call(endpoints.blockMember, { memberId: blocked.id });

  for (const input of [{}, { query: 'member' }]) {
    expect(await searchAll(viewer, input)).toMatchObject([
      { id: protectedMember.id, distanceKm: null, photo: { isBlurred: true } },
    ]);
    expect(await searchNames(pending, input)).toEqual(
      [viewer, blocker, blocked].map(member => member.displayName).sort(),
    );
  }
});

test('orders nearest first from the grid cell or the chosen city', async () => {
  const [viewer] = await createMembers([
    { position: getPositionNorth(10), isPremium: true },
    { displayName: 'Near', position: getPositionNorth(12), cityId: CITY_IDS.bangkok },
    { displayName: 'Hidden', position: getPositionNorth(10), hideDistance: true },
    { displayName: 'Far', position: getPositionNorth(30) },
    { displayName: 'Berliner', cityId: CITY_IDS.berlin },
  ]);
  expect(await searchAll(viewer, { limit: 1 })).toMatchObject([
    { displayName: 'Near', distanceKm: 2, isVisiting: true, cityName: 'Chicago' },
    { displayName: 'Hidden', distanceKm: null, isVisiting: false },
    { displayName: 'Far', distanceKm: 20 },
    { displayName: 'Berliner', distanceKm: null },
  ]);
  expect(await searchNames(viewer, { maxDistanceKm: 1 })).toEqual([]);
  expect(await searchNames(viewer, { maxDistanceKm: 2 })).toEqual(['Near']);
  expect(await searchNames(viewer, { maxDistanceKm: 19, minAge: 18 })).toEqual(['Hidden', 'Near']);

  await viewer.api.call(endpoints.setCityOverride, { cityId: CITY_IDS.berlin });
  expect(await searchNames(viewer, { maxDistanceKm: 50 })).toEqual(['Berliner']);
});

test('measures across the antimeridian', async () => {
  const [viewer] = await createMembers(
    [179.99, -179.99].map(lng => ({ position: { lat: -16.8, lng } })),
  );
  expect(await searchAll(viewer, { maxDistanceKm: 5 })).toMatchObject([{ distanceKm: 3 }]);
});

test('filters by age and by online state, which a member can hide', async () => {
  const getBirthDate = age => getLatestBirthDate(age, server.clock.now());
  const [viewer, online, hiding] = await createMembers([
    {},
    { displayName: 'Age 20', birthDate: getBirthDate(20) },
    { displayName: 'Age 30', birthDate: getBirthDate(30), hideOnlineState: true },
    { displayName: 'Age 31', birthDate: getBirthDate(31) },
  ]);
  await hiding.connect();
  await online.connect();

  expect(await searchNames(viewer, { minAge: 30, maxAge: 30 })).toEqual(['Age 30']);
  await expect.poll(() => searchNames(viewer, { isOnline: true })).toEqual(['Age 20']);
  expect(await viewer.api.send(endpoints.searchMembers, { minAge: 40, maxAge: 30 })).toMatchObject({
    status: 400,
  });
});

test('getLatestBirthDate is the boundary of getAge', () => {
  const nowArbitrary = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(nowArbitrary, fc.integer({ min: 18, max: 121 }), (now, age) => {
      const birthDate = getLatestBirthDate(age, now);
      const nextDate = new Date(Date.parse(birthDate) + DAY_MS).toISOString().slice(0, 10);
      expect([getAge(birthDate, now), getAge(nextDate, now)]).toEqual([age, age - 1]);
    }),
    {
      examples: [
        [new Date('2028-02-29T13:00Z'), 18],
        [new Date('2027-02-28T13:00Z'), 19],
      ],
    },
  );
});

test('premium filters apply until premium expires', async () => {
  const createdAt = new Date(server.clock.now().getTime() - 15 * DAY_MS);
  const [viewer] = await createMembers([
    { isPremium: true },
    { displayName: 'Queer', identity: 'queer', createdAt },
    { displayName: 'Barista', interests: ['Café', 'Film'], createdAt },
    { displayName: 'New' },
  ]);
  const filters = [
    { identity: ['queer', 'bi'] },
    { interests: [' CAFE', 'Golf'] },
    { isNewMember: true },
    { hasStory: true },
  ];
  expect(await Promise.all(filters.map(input => searchNames(viewer, input)))).toEqual([
    ['Queer'],
    ['Barista'],
    ['New'],
    [],
  ]);

  server.clock.advance(PREMIUM_DAY_COUNT * DAY_MS);
  for (const input of filters) {
    await expect(searchAll(viewer, input)).rejects.toThrow(/403.*premium_required/);
  }
  expect(await searchAll(viewer, { hasStory: false, identity: [] })).toHaveLength(3);
});

test('pages without skips or repeats with every strategy', async () => {
  const [viewer] = await createMembers([{}]);
  const nearCount = SCAN_CANDIDATE_LIMIT + 50;
  const totalCount = nearCount + LOOKUP_CANDIDATE_LIMIT + 50;
  // Half of the near members share the city centre. The others are in pairs of equidistant cells.
  const { rows } = await server.context.db.execute(sql`
    with account as (
      insert into accounts (email, created_at, last_active_at)
      select n || '@bulk.test', now(), now() from generate_series(1, ${totalCount}::int) n
      returning id, split_part(email, '@', 1)::int as n)
    insert into members (id, status, display_name, search_name, birth_date, identity, home_city_id,
      cell_lat, cell_lng, hide_distance, status_changed_at, consented_at, created_at)
    select id, 'approved', name, name, '1990-01-01', 'gay', ${chicago.id},
      ${chicago.lat}::float8 + n % 7 / 64.0 + is_far::int, ${chicago.lng}::float8 + (n % 5 - 2) / 64.0,
      not is_far and n % 2 = 0, now(), now(), now()
    from account, lateral (select n > ${nearCount} as is_far) distance,
      concat(case when is_far then 'far ' else 'close ' end, n, ' member') name
    returning display_name as name`);

  const allMembers = await searchAll(viewer, { limit: 100 });
  const allNames = allMembers.map(member => member.displayName);
  const distances = allMembers.map(member => member.distanceKm ?? 0);
  expect([...allNames].sort()).toEqual(rows.map(row => row.name).sort());
  expect(distances).toEqual([...distances].sort((first, second) => first - second));
  for (const query of ['f', '77', 'close 1', 'member']) {
    const results = await searchAll(viewer, { query, limit: /\d/.test(query) ? 30 : 100 });
    expect(results.map(member => member.displayName)).toEqual(
      allNames.filter(name => name.includes(query)),
    );
  }
}, 60_000);

test('a cursor is opaque, belongs to its viewer and keeps the order when the viewer moves', async () => {
  const [viewer, first, second] = await createMembers(
    [0, 3, 6].map(distanceKm => ({ position: getPositionNorth(distanceKm) })),
  );
  const { nextCursor } = await viewer.api.call(endpoints.searchMembers, { limit: 1 });
  await viewer.api.call(endpoints.setLocation, getPositionNorth(7));
  await server.runDueJobs();

  expect(Buffer.from(nextCursor, 'base64url').toString()).not.toContain(
    String(snapToGrid(getPositionNorth(3)).lat),
  );
  expect(await viewer.api.call(endpoints.searchMembers, { cursor: nextCursor })).toMatchObject({
    items: [{ id: second.id }],
  });
  for (const cursor of [nextCursor, 'broken', '!']) {
    expect(await first.api.send(endpoints.searchMembers, { cursor })).toMatchObject({
      status: 400,
    });
  }
  expect((await server.context.db.execute(sql`select from search_points`)).rowCount).toBe(3);
});

test('two positions in one grid cell give identical responses for any viewer position, filter and cursor', async () => {
  const [viewer, target] = await createMembers([
    { isPremium: true },
    {},
    {},
    ...[1, 4].map(distanceKm => ({ position: getPositionNorth(distanceKm) })),
  ]);
  const createPositionArbitrary = (center, maxMicrodegrees) => {
    const offset = fc.integer({ min: -maxMicrodegrees, max: maxMicrodegrees });
    return fc
      .noBias(fc.tuple(offset, offset))
      .map(([lat, lng]) => ({ lat: center.lat + lat / 1e6, lng: center.lng + lng / 1e6 }));
  };
  const positionArbitrary = createPositionArbitrary(chicago, 40_000);
  const cellPositionsArbitrary = positionArbitrary.chain(position => {
    const inCell = createPositionArbitrary(snapToGrid(position), 4_490);
    return fc.tuple(inCell, inCell);
  });
  const inputArbitrary = fc.record(
    {
      limit: fc.integer({ min: 1, max: 3 }),
      maxDistanceKm: fc.integer({ min: 0, max: 9 }),
      query: fc.constantFrom('m', 'member', target.displayName),
      minAge: fc.constant(18),
      identity: fc.constant(['gay']),
      isNewMember: fc.boolean(),
    },
    { requiredKeys: ['limit'] },
  );
  async function readResponses(targetPosition, input) {
    await target.api.call(endpoints.setLocation, targetPosition);
    const responses = [
      await viewer.api.call(endpoints.getMember, { id: target.id }),
      await viewer.api.call(endpoints.listFollowSuggestions, { limit: input.limit }),
    ];
    let cursor;
    do {
      responses.push(await viewer.api.call(endpoints.searchMembers, { ...input, cursor }));
      cursor = responses.at(-1).nextCursor;
    } while (cursor);
    // Photo signatures change on the hour.
    return JSON.stringify(responses).replace(/\?expires=[^"]+/g, '');
  }

  await fc.assert(
    fc.asyncProperty(
      positionArbitrary,
      cellPositionsArbitrary,
      inputArbitrary,
      async (viewerPosition, [first, second], input) => {
        await viewer.api.call(endpoints.setLocation, viewerPosition);
        expect(await readResponses(first, input)).toBe(await readResponses(second, input));
      },
    ),
    { numRuns: 25 },
  );
});

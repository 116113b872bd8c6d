import { randomUUID } from 'node:crypto';
import type { AccountStatus, Coordinates, Photo, Role } from '@carnation/contract';
import { toLocationColumns } from '@carnation/server/modules/account/location';
import { insertProfilePhoto } from '@carnation/server/modules/account/photoRepository';
import { toInterestColumns, toNameColumns } from '@carnation/server/modules/account/profile';
import { insertMember, updateAccount } from '@carnation/server/modules/account/repository';
import type { NewMember } from '@carnation/server/modules/account/repository';
import { upsertAccount } from '@carnation/server/modules/auth/repository';
import { createSession } from '@carnation/server/modules/auth/service';
import { grantPremium } from '@carnation/server/modules/premium/entitlement';
import { processImage } from '@carnation/server/modules/uploads/imageProcessing';
import type { ProcessedImage } from '@carnation/server/modules/uploads/imageProcessing';
import { storeUpload } from '@carnation/server/modules/uploads/service';
import { toPhoto } from '@carnation/server/storage/photoUrls';
import { renderAvatar } from '../seed/avatars';
import { CITY_IDS } from '../seed/cityIds';
import type { LocalServer } from '../server/localServer';
import { createApiClient } from './apiClient';
import type { ApiClient } from './apiClient';
import { connectSocket } from './socketClient';
import type { SocketClient } from './socketClient';

export const PREMIUM_DAY_COUNT = 30;

/** Any column of `members` can be set too. The default is an approved free member in Chicago. */
export interface MemberOptions extends Partial<Omit<NewMember, 'id' | 'status'>> {
  email?: string;
  status?: AccountStatus;
  role?: Role;
  /** Grants `PREMIUM_DAY_COUNT` days. */
  isPremium?: boolean;
  /** The home city. */
  cityId?: string;
  /** The device position. */
  position?: Coordinates;
  /** Image file of the profile photo. */
  photo?: Buffer;
}

export interface TestMember {
  id: string;
  email: string;
  displayName: string;
  token: string;
  api: ApiClient;
  connect(): Promise<SocketClient>;
  /** Stores `file`, by default an illustration, as an upload of this member. */
  createUpload(file?: Buffer): Promise<Photo>;
}

let defaultImage: Promise<ProcessedImage> | undefined;

/** Creates an account, its profile and a session without the sign-up and review requests. */
export async function createMember(
  server: Pick<LocalServer, 'url' | 'context'>,
  options: MemberOptions = {},
): Promise<TestMember> {
  const suffix = randomUUID().slice(0, 8);
  const {
    email = `member-${suffix}@carnation.test`,
    displayName = `Member ${suffix}`,
    status = 'approved',
    cityId = CITY_IDS.chicago,
    interests = [],
    role,
    isPremium,
    position,
    photo,
    ...columns
  } = options;
  const { context } = server;
  const now = context.clock.now();
  const id = await upsertAccount(context, email, 'en');

  async function createUpload(file?: Buffer): Promise<Photo> {
    const image = file
      ? processImage(file)
      : (defaultImage ??= renderAvatar('Sam').then(processImage));
    return toPhoto(server.context, await storeUpload(server.context, id, await image));
  }

  if (status !== 'new') {
    await insertMember(context, {
      id,
      status,
      birthDate: '1995-06-15',
      identity: 'gay',
      homeCityId: cityId,
      statusChangedAt: now,
      consentedAt: now,
      createdAt: now,
      ...toNameColumns(displayName),
      ...toInterestColumns(interests),
      ...(position && toLocationColumns(position)),
      ...columns,
    });
    const review = status === 'banned' ? 'approved' : status;
    await insertProfilePhoto(context, {
      id: (await createUpload(photo)).id,
      memberId: id,
      sortOrder: 0,
      review,
      createdAt: now,
    });
  }
  if (role) {
    await updateAccount(context, id, { role });
  }
  if (isPremium) {
    await grantPremium(context, id, PREMIUM_DAY_COUNT);
  }
  const token = await createSession(context, id, 'Pixel 9');
  return {
    id,
    email,
    displayName,
    token,
    api: createApiClient(server.url, token),
    connect: () => connectSocket(server.url, token),
    createUpload,
  };
}

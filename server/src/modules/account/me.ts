import { getAge, getPrimaryPhoto } from '@carnation/contract';
import type { Me, OwnPhoto, PrivacySettings } from '@carnation/contract';
import { isPremiumActive } from '../../access/premium';
import type { AccountContext } from '../../core/context';
import { toPhoto } from '../../storage/photoUrls';
import { getOptionalCity } from '../cities/directory';
import { findProfilePhotos } from './photoRepository';
import { getAccountRows } from './repository';
import type { MemberRow } from './repository';

export async function getOwnPhotos(context: AccountContext): Promise<OwnPhoto[]> {
  const rows = await findProfilePhotos(context, context.viewer.id);
  const primaryPhoto = getPrimaryPhoto(rows.map(({ photo }) => photo));
  const sortOrders = [...new Set(rows.map(({ photo }) => photo.sortOrder))];
  return rows.map(({ photo, upload }) => ({
    ...toPhoto(context, upload),
    order: sortOrders.indexOf(photo.sortOrder),
    userId: photo.memberId,
    isPrimary: photo === primaryPhoto,
    isHidden: photo.isHidden,
    review: photo.review,
    rejectionReason: photo.rejectionReason,
    replacesPhotoId: photo.replacesPhotoId,
  }));
}

function toPrivacySettings(member: MemberRow | null, isPremium: boolean): PrivacySettings {
  const isProtected = member?.isProtected ?? false;
  return {
    hideDistance: member?.hideDistance ?? isProtected,
    blurPhotos: member?.blurPhotos ?? isProtected,
    hideFollowLists: member?.hideFollowLists ?? isProtected,
    hideOnlineState: member?.hideOnlineState ?? false,
    isPaused: member?.isPaused ?? false,
    invisible: isPremium && (member?.invisible ?? false),
    shareReadReceipts: member?.shareReadReceipts ?? true,
    showNotificationPreviews: member?.showNotificationPreviews ?? false,
    defaultMessageLifetimeHours: member?.defaultMessageLifetimeHours ?? null,
  };
}

export async function getMe(context: AccountContext): Promise<Me> {
  const { account, member } = await getAccountRows(context, context.viewer.id);
  const now = context.clock.now();
  const isPremium = isPremiumActive(account.premiumUntil, now);
  const homeCity = getOptionalCity(member?.homeCityId);
  const deviceCity = getOptionalCity(member?.deviceCityId);
  const cityOverride = isPremium ? getOptionalCity(member?.cityOverrideId) : null;
  return {
    ...toPrivacySettings(member, isPremium),
    id: account.id,
    email: account.email,
    status: member?.status ?? 'new',
    statusReason: member?.statusReason ?? null,
    role: account.role,
    language: account.language,
    isPremium,
    premiumUntil: account.premiumUntil?.toISOString() ?? null,
    createdAt: account.createdAt.toISOString(),
    lastActiveAt: account.lastActiveAt.toISOString(),
    displayName: member?.displayName ?? null,
    birthDate: member?.birthDate ?? null,
    age: member && getAge(member.birthDate, now),
    identity: member?.identity ?? null,
    pronouns: member?.pronouns ?? '',
    bio: member?.bio ?? '',
    interests: member?.interests ?? [],
    photos: await getOwnPhotos(context),
    homeCityId: homeCity?.id ?? null,
    homeCity,
    deviceCity,
    cityOverride,
    currentCity: cityOverride ?? deviceCity ?? homeCity,
    deviceCountryCode: getOptionalCity(member?.nearestCityId)?.countryCode ?? null,
    isProtected: member?.isProtected ?? false,
    isHidden: member?.isHidden ?? false,
    followerCount: member?.followerCount ?? 0,
    followingCount: member?.followingCount ?? 0,
  };
}

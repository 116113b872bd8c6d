import { HOUSE_AD_KEYS } from '@carnation/contract';
import type { Ad, HouseAdKey, Input, Paged, PagingQuery } from '@carnation/contract';
import type { RequestContext } from '../../core/context';
import { EMPTY_PAGE, mapPage } from '../../db/paging';
import { withTransaction } from '../../db/transaction';
import { parsePhotoUrl, toPhoto } from '../../storage/photoUrls';
import { getCity } from '../cities/directory';
import { recordAuditEntry } from '../moderation/auditRepository';
import { requireKnownCountry } from '../rights/referenceData';
import { deleteUnusedUploads } from '../uploads/cleanup';
import { requireOwnUpload } from '../uploads/service';
import { deleteAdRow, findActiveAds, findAds, insertAd, lockAd, updateAdRow } from './repository';
import type { AdRow, AdValues } from './repository';

/** For clients that do not translate `houseAdKey`. */
const HOUSE_AD_TITLES: Record<HouseAdKey, string> = {
  premium: 'Carnation Premium',
  events: 'Events in your city',
  rights: 'Rights by country',
};

const HOUSE_ADS: Ad[] = HOUSE_AD_KEYS.map(houseAdKey => ({
  id: houseAdKey,
  houseAdKey,
  advertiser: 'Carnation',
  title: HOUSE_AD_TITLES[houseAdKey],
  text: '',
  linkUrl: null,
  photo: null,
  countryCode: null,
  isActive: true,
}));

function toAd(context: RequestContext, row: AdRow): Ad {
  return { ...row, houseAdKey: null, photo: row.photo && toPhoto(context, row.photo) };
}

/** `currentPhotoId` is accepted although another moderator may have uploaded it. */
async function toAdValues(
  context: RequestContext,
  { photoUrl, ...values }: Input<'createAd'>,
  currentPhotoId?: string | null,
): Promise<AdValues> {
  requireKnownCountry(values.countryCode);
  if (!photoUrl) {
    return { ...values, photoId: null };
  }
  if (currentPhotoId && parsePhotoUrl(context, photoUrl) === currentPhotoId) {
    return values;
  }
  return { ...values, photoId: (await requireOwnUpload(context, context.viewer.id, photoUrl)).id };
}

export async function listAds(context: RequestContext): Promise<Paged<Ad>> {
  if (context.viewer.isPremium) {
    return EMPTY_PAGE;
  }
  const rows = await findActiveAds(context, getCity(context.viewer.currentCityId).countryCode);
  return {
    items: rows.length > 0 ? rows.map(row => toAd(context, row)) : HOUSE_ADS,
    nextCursor: null,
  };
}

export async function listManagedAds(
  context: RequestContext,
  paging: PagingQuery,
): Promise<Paged<Ad>> {
  return mapPage(await findAds(context, paging), row => toAd(context, row));
}

export function createAd(context: RequestContext, input: Input<'createAd'>): Promise<Ad> {
  return withTransaction(context, async transaction => {
    const ad = await insertAd(transaction, await toAdValues(transaction, input));
    await recordAuditEntry(transaction, {
      action: 'ad_created',
      targetId: ad.id,
      details: ad.title,
    });
    return toAd(context, ad);
  });
}

export function updateAd(
  context: RequestContext,
  { id, ...input }: Input<'updateAd'>,
): Promise<Ad> {
  return withTransaction(context, async transaction => {
    const { photoId = null } = await lockAd(transaction, id);
    const ad = await updateAdRow(transaction, id, await toAdValues(transaction, input, photoId));
    await deleteUnusedUploads(transaction, [photoId]);
    await recordAuditEntry(transaction, { action: 'ad_updated', targetId: id, details: ad.title });
    return toAd(context, ad);
  });
}

export function deleteAd(context: RequestContext, { id }: Input<'deleteAd'>): Promise<void> {
  return withTransaction(context, async transaction => {
    const { photoId = null, title } = await lockAd(transaction, id);
    await deleteAdRow(transaction, id);
    await deleteUnusedUploads(transaction, [photoId]);
    await recordAuditEntry(transaction, { action: 'ad_deleted', targetId: id, details: title });
  });
}

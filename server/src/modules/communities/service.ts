import { normalizeSearchText } from '@carnation/contract';
import type { Community, CommunityInput, CommunityKind } from '@carnation/contract';
import { publishEvent } from '../../core/context';
import type { RequestContext, ServerContext } from '../../core/context';
import { ApiError } from '../../core/errors';
import { withTransaction } from '../../db/transaction';
import { getOptionalCity, requireKnownCity } from '../cities/directory';
import { deleteUnusedUploads } from '../uploads/cleanup';
import { deleteCommunityRow, findPostPhotoIds, lockCommunity } from './repository';
import type { CommunityRow } from './repository';

export function toCommunity({ viewer }: RequestContext, row: CommunityRow): Community {
  const isOwner = row.ownerId === viewer.id;
  return {
    id: row.id,
    name: row.name,
    description: row.description,
    cityId: row.cityId,
    city: getOptionalCity(row.cityId),
    ownerId: isOwner ? viewer.id : null,
    isOwner,
    hidden: row.isHidden,
    createdAt: row.createdAt.toISOString(),
  };
}

export function toCommunityColumns({
  name,
  description = '',
  cityId,
}: CommunityInput): Required<CommunityInput> & { searchName: string } {
  requireKnownCity('cityId', cityId);
  return { name, searchName: normalizeSearchText(name), description, cityId };
}

export function requireOwner({ viewer }: RequestContext, row: CommunityRow): void {
  if (row.ownerId !== viewer.id) {
    throw new ApiError('owner_required', `the viewer does not own id ${row.id}`);
  }
}

/** Deletes a group or page with its posts, photo files and events. The caller checks access. */
export function removeCommunity(
  context: ServerContext,
  kind: CommunityKind,
  id: string,
): Promise<void> {
  return withTransaction(context, async transaction => {
    // This strength also blocks new posts, whose photos would be left behind.
    await lockCommunity(transaction, kind, id, 'update');
    await publishEvent(transaction, 'community.deleting', { kind, id });
    const photoIds = await findPostPhotoIds(transaction, id);
    await deleteCommunityRow(transaction, kind, id);
    await deleteUnusedUploads(transaction, photoIds);
  });
}

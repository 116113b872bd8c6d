import { normalizeSearchText } from '@carnation/contract';
import type { Community, CommunityInput } from '@carnation/contract';
import type { RequestContext } from '../../core/context';
import { ApiError } from '../../core/errors';
import { getOptionalCity, requireKnownCity } from '../cities/directory';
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

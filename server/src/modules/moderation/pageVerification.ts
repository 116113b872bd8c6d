import type { Input, ModeratedPage, Paged } from '@carnation/contract';
import { requireVisiblePage } from '../../access/contentVisibility';
import type { RequestContext } from '../../core/context';
import { ApiError } from '../../core/errors';
import { mapPage } from '../../db/paging';
import { withTransaction } from '../../db/transaction';
import { getCity } from '../cities/directory';
import { recordAuditEntry } from './auditRepository';
import { findModeratedPages, updatePageVerified } from './pageRepository';

export async function listModeratedPages(
  context: RequestContext,
  input: Input<'listModeratedPages'>,
): Promise<Paged<ModeratedPage>> {
  return mapPage(await findModeratedPages(context, input), ({ page }) => ({
    id: page.id,
    name: page.name,
    city: getCity(page.cityId),
    followerCount: page.followerCount,
    verified: page.verified,
  }));
}

export function setPageVerified(
  context: RequestContext,
  pageId: string,
  verified: boolean,
): Promise<void> {
  return withTransaction(context, async transaction => {
    const { ownerId } = await requireVisiblePage(transaction, pageId);
    if (verified && ownerId === context.viewer.id) {
      throw new ApiError(
        'forbidden',
        `page ${pageId} belongs to the viewer; another moderator must verify it`,
      );
    }
    if (await updatePageVerified(transaction, pageId, verified)) {
      // A page can carry its owner's name, so the name is joined when the log is read.
      await recordAuditEntry(transaction, {
        action: verified ? 'page_verified' : 'page_unverified',
        targetId: pageId,
      });
    }
  });
}

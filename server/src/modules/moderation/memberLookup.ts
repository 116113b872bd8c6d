import type { Input, ModeratedMember, Paged } from '@carnation/contract';
import type { RequestContext } from '../../core/context';
import { mapPage } from '../../db/paging';
import { findModeratedMembers, requireModeratedMember } from './memberRepository';
import { toModeratedMember } from './moderatedMember';

export async function lookUpMembers(
  context: RequestContext,
  input: Input<'lookUpMembers'>,
): Promise<Paged<ModeratedMember>> {
  return mapPage(await findModeratedMembers(context, input), row =>
    toModeratedMember(context, row),
  );
}

export async function getModeratedMember(
  context: RequestContext,
  { memberId }: Input<'getModeratedMember'>,
): Promise<ModeratedMember> {
  return toModeratedMember(context, await requireModeratedMember(context, memberId));
}

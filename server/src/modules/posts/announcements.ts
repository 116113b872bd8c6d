import type { ServerContext } from '../../core/context';
import type { DomainEvents } from '../../core/domainEvents';
import { deleteUncommentedUpdates, findHostedEvent } from './announcementRepository';
import { insertPost } from './writeRepository';

/** Posts one announcement, for the first affected date, in the feed of the hosting group or page. */
export async function announceEventChange(
  context: ServerContext,
  { eventIds: [eventId], change, actorId }: DomainEvents['event.changed'],
): Promise<void> {
  const hostedEvent = eventId && (await findHostedEvent(context, eventId));
  if (!hostedEvent) {
    return;
  }
  const { event, groupOwnerId, pageOwnerId } = hostedEvent;
  // With the creator as its author, a block hides the announcement together with the event.
  const authorId = pageOwnerId ?? (actorId && event.creatorId) ?? groupOwnerId;
  if (event.hostType === 'user' || !event.hostId || !authorId) {
    return;
  }
  await deleteUncommentedUpdates(context, event.id);
  await insertPost(context, {
    authorId,
    scope: event.hostType,
    scopeId: event.hostId,
    cityId: event.cityId,
    text: event.title,
    eventId: event.id,
    eventChange: change,
  });
}

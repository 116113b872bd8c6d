import type { PostContent } from '@carnation/contract';
import type { RequestContext } from '../../core/context';
import { InvalidFieldError } from '../../core/errors';
import { getNearestCity } from '../cities/directory';
import { parsePinPosition } from '../cities/position';
import { requireOwnUpload } from '../uploads/service';
import type { StoredPost } from './writeRepository';

type BodyColumns = Pick<StoredPost, 'text' | 'photoId' | 'photoDescription'>;
type PositionColumns = Partial<Pick<StoredPost, 'lat' | 'lng' | 'cityId'>>;

const EMPTY_BODY: BodyColumns = { text: '', photoId: null, photoDescription: '' };

/** A post with a position belongs to the nearest city, so that the rules of that country apply. */
function toPositionColumns({ lat, lng }: PostContent): PositionColumns {
  const position = parsePinPosition({ lat, lng });
  if (position) {
    return { ...position, cityId: getNearestCity(position).id };
  }
  return lat === null || lng === null ? { lat: null, lng: null } : {};
}

/** Returns the columns of a post after applying `content` to `current`. */
export async function toContentColumns(
  context: RequestContext,
  content: PostContent,
  current: BodyColumns = EMPTY_BODY,
): Promise<BodyColumns & PositionColumns> {
  const { text = current.text, photoDescription = current.photoDescription, photoUrl } = content;
  let photoId = photoUrl === null ? null : current.photoId;
  if (photoUrl) {
    photoId = (await requireOwnUpload(context, context.viewer.id, photoUrl)).id;
  }
  if (text === '' && photoId === null) {
    throw new InvalidFieldError('text', 'must not be empty in a post without a photo');
  }
  return {
    text,
    photoId,
    photoDescription: photoId ? photoDescription : '',
    ...toPositionColumns(content),
  };
}

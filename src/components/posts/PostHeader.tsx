import type { Post } from '@carnation/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { isolateBidiText } from '@/utils/formatUserText';
import { Avatar } from '../Avatar';
import { PAGE_TYPE_ICONS } from '../communities/communityIcons';
import { VerifiedMark } from '../communities/VerifiedMark';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

const AVATAR_SIZE = 44;

interface PostHeaderProps {
  post: Post;
  onOpenMenu: () => void;
}

export function PostHeader({ post, onOpenMenu }: PostHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatRelativeTime } = useFormat();
  const { author, group, page } = post;
  const details = [
    post.isComingOutStory
      ? t('feed.post.storyTitle')
      : author && group && isolateBidiText(group.name),
    page && t(`pages.types.${page.type}`),
    formatRelativeTime(post.createdAt),
    post.editedAt && t('feed.post.edited'),
  ];

  function openSource(): void {
    if (author) {
      navigation.navigate('MemberProfile', { memberId: author.id });
    } else if (page) {
      navigation.navigate('PageDetail', { pageId: page.id });
    } else {
      navigation.navigate('GroupDetail', { groupId: post.scopeId });
    }
  }

  return (
    <ListRow
      title={author?.displayName ?? page?.name ?? group?.name ?? ''}
      titleAccessory={page?.verified && <VerifiedMark />}
      subtitle={details.filter(Boolean).join(' · ')}
      numberOfLines={2}
      leading={
        author ? (
          <Avatar photo={author.photo} size={AVATAR_SIZE} />
        ) : (
          <IconTile icon={page ? PAGE_TYPE_ICONS[page.type] : UsersRound} size={AVATAR_SIZE} />
        )
      }
      action={<IconButton icon={Ellipsis} label={t('feed.post.options')} onPress={onOpenMenu} />}
      isPadded={false}
      style={styles.header}
      onPress={openSource}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { marginTop: -10, marginBottom: -spacing.sm, marginEnd: -spacing.sm },
}));

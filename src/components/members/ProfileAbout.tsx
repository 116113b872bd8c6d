import type { MemberProfile } from '@carnation/contract';
import BookHeart from 'lucide-react-native/icons/book-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { UserText } from '../UserText';

type ProfileAboutProps = Pick<MemberProfile, 'bio' | 'interests' | 'story'>;

/** Renders sibling sections. The parent supplies the gutter and the gap. */
export function ProfileAbout({ bio, interests, story }: ProfileAboutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <>
      {!!bio && (
        <UserText tone="body" hasLinks>
          {bio}
        </UserText>
      )}
      {interests.length > 0 && (
        <View style={styles.interests}>
          {interests.map(interest => (
            <Chip key={interest} label={interest} />
          ))}
        </View>
      )}
      {story && (
        <Card variant="tinted" onPress={() => navigation.push('PostDetail', { postId: story.id })}>
          <View style={styles.storyHeader}>
            <Icon icon={BookHeart} tone="primary" />
            <AppText variant="bodyStrong" tone="primary" style={styles.storyTitle}>
              {t('members.profile.story')}
            </AppText>
          </View>
          <UserText tone="body" numberOfLines={4}>
            {story.text.replace(/\s+/g, ' ')}
          </UserText>
        </Card>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  interests: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  storyHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  storyTitle: { flex: 1 },
}));

import type { NearbyMember } from '@carnation/contract';
import Plane from 'lucide-react-native/icons/plane';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useLocationLabels } from '@/components/members/useLocationLabels';
import { RemotePhoto } from '@/components/RemotePhoto';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { isolateBidiText } from '@/utils/formatUserText';

function MemberCardContent({ member }: { member: NearbyMember }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { city, distance } = useLocationLabels(member);
  const { displayName: name, age } = member;
  const labelParts = [
    t('members.nameAndAge', { name, age }),
    city,
    distance,
    member.isOnline && t('common.online'),
  ];
  return (
    <Card
      isPadded={false}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('MemberProfile', { memberId: member.id })}
    >
      <View style={styles.photo}>
        {member.photo ? (
          <RemotePhoto photo={member.photo} size="thumbnail" style={StyleSheet.absoluteFill} />
        ) : (
          <Icon icon={UserRound} size={56} tone="primary" />
        )}
        {member.isVisiting && (
          <Badge label={t('members.visiting')} icon={Plane} style={styles.visitingBadge} />
        )}
      </View>
      <View style={styles.caption}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {t('members.nameAndAge', { name: isolateBidiText(name), age })}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" numberOfLines={1} style={styles.location}>
            {distance || member.cityName}
          </AppText>
          {member.isOnline && (
            <>
              <View style={styles.onlineDot} />
              <AppText variant="captionStrong" tone="success" maxFontSizeMultiplier={1.2}>
                {t('common.online')}
              </AppText>
            </>
          )}
        </View>
      </View>
    </Card>
  );
}

export const MemberCard = memo(MemberCardContent);

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  photo: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  visitingBadge: { position: 'absolute', bottom: spacing.sm, start: spacing.sm },
  caption: { paddingHorizontal: 10, paddingVertical: spacing.sm },
  details: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  location: { flex: 1 },
  onlineDot: { width: 6, height: 6, borderRadius: radii.round, backgroundColor: colors.success },
}));

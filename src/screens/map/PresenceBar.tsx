import { MINUTE_MS, type City } from '@carnation/contract';
import Crown from 'lucide-react-native/icons/crown';
import Plane from 'lucide-react-native/icons/plane';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  getClockOffsetMs,
  useClearPresence,
  usePresenceQuery,
  useSetCityOverride,
} from '@/api/map';
import { useMe } from '@/api/me';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { showNotice } from '@/components/notices';
import { useDeferredIsFocused } from '@/hooks/useDeferredIsFocused';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { ACTIVITY_ICONS } from './pinIcons';
import { ShowMeButton } from './ShowMeButton';

const TIME_LEFT_INTERVAL_MS = 10_000;

/** The member's own standing in `city`: their pin, the way to show it, or the way to move there. */
export const PresenceBar = memo(({ city }: { city: City }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const me = useMe();
  const query = usePresenceQuery(useDeferredIsFocused());
  const clearPresence = useClearPresence();
  const setCityOverride = useSetCityOverride();
  const serverTimeMs =
    Math.max(useNow(TIME_LEFT_INTERVAL_MS), query.dataUpdatedAt) + getClockOffsetMs(query);
  const presence = query.data?.presence;
  const minutesLeft = presence
    ? Math.ceil((Date.parse(presence.expiresAt) - serverTimeMs) / MINUTE_MS)
    : 0;
  const isOwnCity = [me.homeCity, me.deviceCity, me.cityOverride].some(
    ownCity => ownCity?.id === city.id,
  );

  function setAsLocation(): void {
    if (me.isPremium) {
      setCityOverride.mutate(
        { cityId: city.id },
        { onSuccess: () => showNotice(t('map.locationSet', { cityName: city.name })) },
      );
    } else {
      navigation.navigate('Premium');
    }
  }

  return (
    <View style={styles.bar}>
      {presence && minutesLeft > 0 ? (
        <ListRow
          isPadded={false}
          title={t('map.showMe.active')}
          subtitle={t('map.showMe.timeLeft', {
            activity: t(`map.activities.${presence.activity}`),
            hours: Math.floor(minutesLeft / 60),
            minutes: minutesLeft % 60,
          })}
          numberOfLines={2}
          leading={<IconTile icon={ACTIVITY_ICONS[presence.activity]} size={40} isRound />}
          action={
            <Button
              variant="outline"
              size="small"
              label={t('map.showMe.stop')}
              isLoading={clearPresence.isPending}
              onPress={() => clearPresence.mutate({})}
            />
          }
        />
      ) : (
        isOwnCity && <ShowMeButton city={city} />
      )}
      {!isOwnCity && (
        <Button
          icon={me.isPremium ? Plane : Crown}
          variant="outline"
          label={t('map.setAsLocation')}
          isLoading={setCityOverride.isPending}
          onPress={setAsLocation}
        />
      )}
      {me.cityOverride?.id === city.id && (
        <Button
          variant="text"
          size="small"
          label={t('map.resetLocation')}
          onPress={() => setCityOverride.mutate({ cityId: null })}
        />
      )}
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));

import type { City } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvents } from '@/api/events';
import { useGroups } from '@/api/groups';
import { usePages } from '@/api/pages';
import { AppText } from '@/components/AppText';
import { GroupCard } from '@/components/communities/GroupCard';
import { PageCard } from '@/components/communities/PageCard';
import { EventCard } from '@/components/events/EventCard';
import { LegalStatusCard } from '@/components/rights/LegalStatusCard';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { GuideSection } from './GuideSection';

const CLOCK_INTERVAL_MS = 10_000;

export function TravelGuide({ city }: { city: City }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const time = useFormat().formatTime(new Date(useNow(CLOCK_INTERVAL_MS)), city.timeZone);
  const cityId = city.id;
  const events = useEvents({ cityId });
  const groups = useGroups({ cityId });
  const venueSections = [
    { title: t('map.guide.bars'), query: usePages({ cityId, type: 'bar' }) },
    { title: t('map.guide.clubs'), query: usePages({ cityId, type: 'club' }) },
  ];
  return (
    <>
      <AppText tone="secondary">{t('map.guide.localTime', { time })}</AppText>
      <LegalStatusCard countryCode={city.countryCode} />
      <GuideSection
        title={t('map.guide.events')}
        query={events}
        renderItem={event => <EventCard key={event.id} event={event} />}
        onSeeAll={() => navigation.navigate('Events', { city })}
      />
      {venueSections.map(section => (
        <GuideSection
          key={section.title}
          {...section}
          renderItem={page => <PageCard key={page.id} page={page} />}
          onSeeAll={() => navigation.navigate('Pages', { city })}
        />
      ))}
      <GuideSection
        title={t('map.guide.groups')}
        query={groups}
        renderItem={group => <GroupCard key={group.id} group={group} />}
        onSeeAll={() => navigation.navigate('Groups', { city })}
      />
    </>
  );
}

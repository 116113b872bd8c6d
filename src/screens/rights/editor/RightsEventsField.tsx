import {
  describeRightsEvent,
  getRightsTexts,
  MAX_RIGHTS_EVENT_COUNT,
  type RightsEvent,
} from '@carnation/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { useLanguage } from '@/i18n/useLanguage';
import { RightsEventSheet } from './RightsEventSheet';

interface RightsEventsFieldProps {
  events: RightsEvent[];
  onChange: (events: RightsEvent[]) => void;
}

export function RightsEventsField({ events, onChange }: RightsEventsFieldProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'rights.editor' });
  const texts = getRightsTexts(useLanguage());
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <SettingsGroup title={t('fields.events')}>
        {events.map((event, index) => {
          const text = describeRightsEvent(event, texts);
          return (
            <ListRow
              key={index}
              title={String(event.year)}
              subtitle={text}
              numberOfLines={4}
              isPadded={false}
              action={
                <IconButton
                  icon={X}
                  tone="secondary"
                  label={t('removeEvent', { year: event.year, text })}
                  onPress={() => onChange(events.filter(other => other !== event))}
                />
              }
            />
          );
        })}
        <SettingsRow
          type="action"
          icon={Plus}
          title={t('addEvent')}
          isDisabled={events.length >= MAX_RIGHTS_EVENT_COUNT}
          onPress={() => setIsAdding(true)}
        />
      </SettingsGroup>
      <RightsEventSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        onAdd={event =>
          onChange([...events, event].sort((first, second) => first.year - second.year))
        }
      />
    </>
  );
}

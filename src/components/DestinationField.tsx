import { COMING_OUT_GROUP_ID, type PostScope } from '@carnation/contract';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePostDestinations } from '@/api/posts';
import { QueryView } from './QueryView';
import { SelectField } from './SelectField';
import { SettingsRow } from './SettingsRow';
import { Sheet } from './Sheet';

const SCOPE_ICONS = { profile: UserRound, group: UsersRound, page: Store };

export interface Destination {
  scope: PostScope;
  scopeId?: string;
}

interface DestinationFieldProps {
  /** The translation keys of the label and the hints start with this. */
  textPrefix?: 'feed.composer' | 'events.form';
  value: Destination;
  onChange: (destination: Destination) => void;
  isDisabled?: boolean;
}

export function DestinationField({
  textPrefix = 'feed.composer',
  value: { scope, scopeId },
  onChange,
  isDisabled,
}: DestinationFieldProps): ReactElement {
  const { t } = useTranslation();
  const destinations = usePostDestinations();
  const [isOpen, setIsOpen] = useState(false);
  const selected = destinations.data?.items.find(({ id }) => id === scopeId);

  function selectDestination(destination: Destination): void {
    onChange(destination);
    setIsOpen(false);
  }

  return (
    <View>
      <SelectField
        label={t(`${textPrefix}.destination`)}
        value={
          scope === 'profile'
            ? t(`${textPrefix}.ownProfile`)
            : (selected?.name ?? t(`feed.composer.scopes.${scope}`))
        }
        hint={t(`${textPrefix}.audiences.${selected?.isSupportGroup ? 'supportGroup' : scope}`)}
        icon={SCOPE_ICONS[scope]}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t(`${textPrefix}.destination`)}
      >
        <View>
          <SettingsRow
            type="radio"
            title={t(`${textPrefix}.ownProfile`)}
            icon={SCOPE_ICONS.profile}
            isSelected={scope === 'profile'}
            onPress={() => selectDestination({ scope: 'profile' })}
          />
          <QueryView query={destinations} skeleton="rows" isPadded={false}>
            {({ items }) =>
              items
                .filter(({ id }) => id !== COMING_OUT_GROUP_ID)
                .map(item => (
                  <SettingsRow
                    key={item.id}
                    type="radio"
                    title={item.name}
                    icon={SCOPE_ICONS[item.scope]}
                    isSelected={item.id === scopeId}
                    onPress={() => selectDestination({ scope: item.scope, scopeId: item.id })}
                  />
                ))
            }
          </QueryView>
        </View>
      </Sheet>
    </View>
  );
}

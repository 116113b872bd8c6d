import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import licenses from '@/assets/licenses.json';
import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { UserText } from '@/components/UserText';
import { createStyles } from '@/theme';
import { CREDITS } from './credits';

const ASSET_NOTICES: Partial<Record<string, string>> = licenses.assetNotices;

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [sheet, setSheet] = useState({ isOpen: false, title: '', text: '' });

  function openNotice(title: string, text: string): void {
    setSheet({ isOpen: true, title, text });
  }

  function openPackageNotice({
    name,
    copyright,
    textIndex,
  }: (typeof licenses.packages)[number]): void {
    const text = licenses.texts[textIndex] || t('settings.licenses.noText');
    openNotice(name, copyright ? `${copyright}\n\n${text}` : text);
  }

  const header = (
    <View style={styles.header}>
      <AppText tone="secondary">{t('settings.licenses.introduction')}</AppText>
      <SettingsGroup
        title={t('settings.licenses.credits')}
        footnote={t('settings.licenses.footnote')}
      >
        {CREDITS.map(({ use, name, license, url }) => (
          <SettingsRow
            key={name}
            title={name}
            subtitle={`${t(`settings.licenses.uses.${use}`)} · ${license}`}
            onPress={() => openNotice(name, ASSET_NOTICES[name] ?? `${license}\n${url}`)}
          />
        ))}
      </SettingsGroup>
      <AppText role="heading" aria-level={2} variant="overline">
        {t('settings.licenses.packages')}
      </AppText>
    </View>
  );

  return (
    <Screen offlineMessage={null} header={<ScreenHeader title={t('settings.licenses.title')} />}>
      <FlashList
        data={licenses.packages}
        keyExtractor={item => item.name}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.license}
            hasChevron
            onPress={() => openPackageNotice(item)}
          />
        )}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        title={sheet.title}
      >
        <UserText tone="body" hasLinks>
          {sheet.text}
        </UserText>
      </Sheet>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));

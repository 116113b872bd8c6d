import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTextInputDefaults } from '@/hooks/useTextInputDefaults';
import { createStyles } from '@/theme';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputDefaults = useTextInputDefaults();
  return (
    <View style={style}>
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={styles.input}
        {...inputDefaults}
        {...inputProps}
      />
      <View style={[styles.accessory, styles.searchIcon]}>
        <Icon icon={Search} size={18} tone="secondary" />
      </View>
      {inputProps.value !== '' && (
        <AppPressable
          aria-label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          style={[styles.accessory, styles.clearButton]}
        >
          <Icon icon={CircleX} size={18} tone="secondary" />
        </AppPressable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, fonts, radii, sizes, spacing }) => ({
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.touchTarget - spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.search,
    backgroundColor: colors.field,
    outlineColor: colors.primaryText,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 15,
  },
  accessory: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  searchIcon: { start: 0, pointerEvents: 'none' },
  clearButton: { end: 0 },
}));

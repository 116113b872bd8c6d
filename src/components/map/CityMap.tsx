import type { City } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { MapViewProps } from '@/services/map/mapView';
import { useServices } from '@/services/ServicesContext';
import { createStyles, useTheme } from '@/theme';
import { AppText } from '../AppText';

interface CityMapProps extends Omit<MapViewProps, 'colorScheme' | 'accessibilityLabel'> {
  city: Pick<City, 'id' | 'name' | 'lat' | 'lng'>;
  /** Height of whatever covers the bottom of the map; the attribution stays above it. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
}

/** The bundled map of `city` in the current theme, with the attribution that its licences require. */
export function CityMap({ bottomInset = 0, style, ...viewProps }: CityMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { isDark } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <MapView
        key={viewProps.city.id}
        colorScheme={isDark ? 'dark' : 'light'}
        accessibilityLabel={t('map.label', { cityName: viewProps.city.name })}
        {...viewProps}
      />
      <View style={[styles.attribution, { bottom: bottomInset }]}>
        <AppText
          maxFontSizeMultiplier={1.2}
          variant="micro"
          tone="secondary"
          style={styles.attributionText}
        >
          {t('map.attribution')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, fonts, radii, spacing }) => ({
  container: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.skeleton },
  attribution: {
    position: 'absolute',
    start: 0,
    margin: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  attributionText: { fontFamily: fonts.regular },
}));

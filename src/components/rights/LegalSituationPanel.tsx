import {
  describeLegalSituation,
  getRightsTexts,
  isCriminalised,
  type LegalSituation,
} from '@carnation/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/i18n/useLanguage';
import { createStyles, TINTS, useTheme, type Tint } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { UserText } from '../UserText';

interface LegalSituationPanelProps {
  situation: LegalSituation;
  /** A moderator's addition to the summary. */
  note?: string | null;
  caption?: string;
  hasChevron?: boolean;
}

/** Never "success": a legal status must not read as safe. */
function getTint(situation: LegalSituation): Tint {
  if (isCriminalised(situation)) {
    return 'danger';
  }
  return situation.warning ? 'warning' : 'neutral';
}

/** The only view of a legal status, so that its warning and penalty always come with it. */
export function LegalSituationPanel({
  situation,
  note,
  caption,
  hasChevron = false,
}: LegalSituationPanelProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { headline, details } = describeLegalSituation(situation, getRightsTexts(useLanguage()));
  const tint = getTint(situation);
  const { background, tone } = TINTS[tint];
  return (
    <View style={[styles.panel, { backgroundColor: colors[background] }]}>
      <Icon icon={tint === 'neutral' ? Scale : TriangleAlert} size={28} tone={tone} />
      <View style={styles.content}>
        <AppText variant="subheading" tone={tone}>
          {headline}
        </AppText>
        {details.map(sentence => (
          <AppText key={sentence}>{sentence}</AppText>
        ))}
        {!!note && <UserText hasLinks={!hasChevron}>{note}</UserText>}
        {!!caption && (
          <AppText variant="caption" tone="body">
            {caption}
          </AppText>
        )}
      </View>
      {hasChevron && <Icon icon={ChevronRight} tone={tone} isDirectional />}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.search,
  },
  content: { flex: 1, gap: spacing.xs },
}));

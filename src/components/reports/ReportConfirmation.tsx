import { URGENT_REPORT_REASONS, type Report } from '@carnation/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStyles } from '@/theme';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { IconTile } from '../IconTile';

export function ReportConfirmation({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(t('reports.sent.title'));
  return (
    <>
      <View style={styles.summary}>
        <IconTile icon={ShieldCheck} size={72} tint="success" isRound />
        <AppText tone="body" isCentered>
          {t('reports.sent.message')}
        </AppText>
      </View>
      {URGENT_REPORT_REASONS.includes(report.reason) && (
        <Banner
          variant="warning"
          message={t(
            report.reason === 'blackmail' ? 'reports.sent.blackmail' : 'reports.sent.urgent',
          )}
        />
      )}
      {report.blockableMemberId !== null && (
        <AppText variant="caption" isCentered>
          {t('reports.sent.blockHint')}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { alignItems: 'center', gap: spacing.md },
}));

import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  reportFormSchema,
  type ReportReason,
  type ReportTarget,
} from '@carnation/contract';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateBlock } from '@/api/relations';
import { useCreateReport } from '@/api/reports';
import { useZodForm } from '@/hooks/useZodForm';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { LazyMount } from '../LazyMount';
import { showNotice } from '../notices';
import { SelectField } from '../SelectField';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsRow } from '../SettingsRow';
import { Sheet } from '../Sheet';
import { ReportConfirmation } from './ReportConfirmation';

const noteSchema = reportFormSchema.pick({ note: true });

interface ReportSheetProps {
  /** Null closes the sheet. */
  target: ReportTarget | null;
  onClose: () => void;
  /** Called after the reporter has accepted the offer to block. */
  onBlocked?: () => void;
}

/** The report flow: a reason, an optional note, then a confirmation that offers to block. */
export function ReportSheet(props: ReportSheetProps): ReactElement {
  return (
    <LazyMount isOpen={props.target !== null}>
      <ReportFlow {...props} />
    </LazyMount>
  );
}

function ReportFlow({ target, onClose, onBlocked }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const createReport = useCreateReport();
  const block = useCreateBlock();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const { control, formState, handleSubmit, reset } = useZodForm(noteSchema, { note: '' });
  const report = createReport.data;

  function closeSheet(): void {
    onClose();
    setReason(null);
    reset();
    createReport.reset();
  }

  async function blockMember(memberId: string): Promise<void> {
    await block.mutateAsync({ memberId });
    closeSheet();
    showNotice(t('reports.sent.blocked'));
    onBlocked?.();
  }

  const sheetProps = {
    isOpen: target !== null,
    isDirty: formState.isDirty && !report,
    title: t(report ? 'reports.sent.title' : `reports.titles.${target?.targetType ?? 'user'}`),
    onClose: closeSheet,
  };

  if (report) {
    const { blockableMemberId } = report;
    return (
      <Sheet
        {...sheetProps}
        footer={
          <>
            {blockableMemberId !== null && (
              <Button
                label={t('reports.sent.block')}
                variant="outline"
                icon={Ban}
                isLoading={block.isPending}
                onPress={() => blockMember(blockableMemberId)}
              />
            )}
            <Button label={t('common.done')} onPress={closeSheet} />
          </>
        }
      >
        <ReportConfirmation report={report} />
      </Sheet>
    );
  }
  if (target && reason) {
    const { targetType, targetId } = target;
    const submitReport = handleSubmit(({ note }) =>
      createReport.mutateAsync({ targetType, targetId, reason, note }),
    );
    return (
      <Sheet
        {...sheetProps}
        footer={
          <Button
            label={t('reports.submit')}
            isLoading={createReport.isPending}
            onPress={submitReport}
          />
        }
      >
        <SelectField
          label={t('reports.reasonLabel')}
          value={t(`reports.reasons.${reason}`)}
          onPress={() => setReason(null)}
        />
        <FormTextField
          control={control}
          name="note"
          label={t('reports.noteLabel')}
          multiline
          characterLimit={MAX_REPORT_NOTE_LENGTH}
        />
        <AppText variant="caption">
          {t(targetType === 'message' ? 'reports.messageEvidenceHint' : 'reports.evidenceHint')}
        </AppText>
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps}>
      <AppText tone="secondary">{t('reports.introduction')}</AppText>
      <SettingsGroup>
        {REPORT_REASONS.map(value => (
          <SettingsRow
            key={value}
            title={t(`reports.reasons.${value}`)}
            onPress={() => setReason(value)}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}

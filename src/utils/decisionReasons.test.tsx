import { decisionReasonSchema, LANGUAGES } from '@carnation/contract';
import { i18n } from '@/i18n';
import { useLanguageStore } from '@/i18n/languageStore';
import { formatDecisionReason, serializeDecisionReason } from './decisionReasons';

const { t } = i18n;

test.each(LANGUAGES)('a preset chosen in "%s" is shown in the language of the reader', language => {
  useLanguageStore.setState({ language });
  const { reason } = decisionReasonSchema.parse({ reason: t('moderation.presets.noFace') });
  const storedReason = serializeDecisionReason(t, reason);
  expect(storedReason).toMatch(/^Your face/);

  useLanguageStore.setState({ language: 'de' });
  expect(formatDecisionReason(t, storedReason)).toContain('Gesicht');
});

test('a written reason is stored and shown unchanged', () => {
  const reason = 'Use a name, not a phone number.';
  expect(formatDecisionReason(t, serializeDecisionReason(t, reason))).toBe(reason);
});

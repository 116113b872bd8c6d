import { DAY_MS, PREFERENCE_TYPE_BY_NOTIFICATION, QUEUE_NAMES } from '@carnation/contract';
import { createViewerParams } from '../../access/viewer';
import { getTimeFromNow } from '../../core/clock';
import type { ServerContext } from '../../core/context';
import { withTransaction } from '../../db/transaction';
import { enqueueJob } from '../../jobs/job';
import type { Job } from '../../jobs/job';
import { getMailTexts } from '../../mail/mailTexts';
import { getQueueSummary } from '../moderation/summaryRepository';
import { notifyAttendeesJob } from './attendeeJob';
import { createNotifications } from './delivery';
import { findPreferences, upsertPreference } from './preferenceRepository';
import { isAnyUnread } from './readRepository';
import { findMailRecipient, findModeratorIds } from './recipientRepository';
import { createUnsubscribeUrl } from './unsubscribeRouter';
import { claimDueMails, deleteNotificationsBefore } from './writeRepository';
import type { DueMail } from './writeRepository';

const CLAIM_BATCH_SIZE = 100;
const RETENTION_MS = 90 * DAY_MS;

/** Every attempt checks the preference, the read state and the visibility again. */
const sendMailJob: Job<DueMail> = {
  name: 'send_notification_mail',
  async run(context, { recipientId, type: notificationType, notificationIds }) {
    const type = PREFERENCE_TYPE_BY_NOTIFICATION[notificationType];
    const recipient = await findMailRecipient(context, recipientId);
    if (!recipient || recipient.status === 'banned') {
      return;
    }
    const preferences = await findPreferences(context, recipientId);
    const isEnabled = preferences.some(preference => preference.type === type && preference.email);
    const viewerContext = { db: context.db, viewerParams: createViewerParams(recipient) };
    if (!isEnabled || !(await isAnyUnread(viewerContext, notificationIds))) {
      return;
    }
    const unsubscribeToken = await upsertPreference(context, recipientId, { type });
    const unsubscribeUrl = createUnsubscribeUrl(context, unsubscribeToken);
    const texts = getMailTexts(recipient.language);
    await context.mailer.send({
      to: recipient.email,
      subject: texts.notificationSubjects[type],
      text: texts.formatNotificationText(unsubscribeUrl),
      headers: {
        'Auto-Submitted': 'auto-generated',
        'List-Unsubscribe': `<${unsubscribeUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      },
    });
  },
};

/** Resolves to the number of queued e-mails. */
function enqueueMailBatch(context: ServerContext): Promise<number> {
  return withTransaction(context, async transaction => {
    const mails = await claimDueMails(transaction, CLAIM_BATCH_SIZE);
    for (const mail of mails) {
      await enqueueJob(transaction, sendMailJob, mail);
    }
    return mails.length;
  });
}

const enqueueDueMailsJob: Job = {
  name: 'enqueue_notification_mails',
  schedule: '* * * * *',
  async run(context) {
    let mailCount: number;
    do {
      mailCount = await enqueueMailBatch(context);
    } while (mailCount > 0);
  },
};

const remindModeratorsJob: Job = {
  name: 'remind_moderators',
  schedule: '*/5 * * * *',
  async run(context) {
    for (const id of await findModeratorIds(context)) {
      const viewerParams = createViewerParams({ id, status: 'approved' });
      const summary = await getQueueSummary({ db: context.db, viewerParams });
      if (QUEUE_NAMES.some(name => summary[name].count > 0)) {
        await createNotifications(context, 'queue_waiting', [{ recipientId: id, subjectId: id }]);
      }
    }
  },
};

const deleteExpiredJob: Job = {
  name: 'delete_expired_notifications',
  schedule: '17 * * * *',
  run: context => deleteNotificationsBefore(context, getTimeFromNow(context.clock, -RETENTION_MS)),
};

export const jobs = [
  notifyAttendeesJob,
  sendMailJob,
  enqueueDueMailsJob,
  remindModeratorsJob,
  deleteExpiredJob,
];

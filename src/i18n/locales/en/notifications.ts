export const notifications = {
  title: 'Notifications',
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  empty: {
    title: 'You’re all caught up',
    message: 'New messages, invitations, followers and comments will appear here.',
  },
  // Shown on the lock screen, so these name nobody and do not reveal whom the app is for.
  discreet: {
    message: 'You have a new message',
    invite: 'You have a new invitation',
    follow: 'You have a new follower',
    comment: 'You have a new comment',
    event_updated: 'An event has changed',
    event_cancelled: 'An event was cancelled',
    profile_approved: 'Your profile is approved',
    profile_rejected: 'Your profile needs a change',
    photo_approved: 'Your photo is approved',
    photo_rejected: 'Your photo wasn’t approved',
    report_handled: 'Your report was handled',
    urgent_report: 'An urgent report needs your review',
    queue_waiting: 'Items are waiting for your review',
  },
  named: {
    message: '{{name}} sent you a message',
    invite: '{{name}} invited you to an event',
    follow: '{{name}} started following you',
    comment: '{{name}} commented on your post',
  },
  reportThanks: 'A moderator has looked into it. Thank you for telling us.',
  permission: {
    title: 'Notifications are off',
    message: 'This phone won’t alert you. E-mails still follow your settings.',
    action: 'Open phone settings',
  },
  settings: {
    title: 'Notification settings',
    heading: 'Tell me about',
    channels: { push: 'Push', email: 'E-mail' },
    switchLabel: '{{type}}: {{channel}}',
    types: {
      message: 'Messages',
      invite: 'Event invitations',
      follow: 'New followers',
      comment: 'Comments',
      event: 'Event changes',
      account: 'Reviews and reports',
      moderation: 'Moderation queues',
    },
    footnote:
      'E-mails never include names or messages, and we only send one if you haven’t opened the notification within two minutes. While the app is closed, push notifications can be late, sometimes by hours.',
    previews: 'Show previews',
    previewsHint:
      'Names and messages appear in push notifications, where anyone near your phone could read them.',
    protected:
      'For your safety, notifications start switched off because your home or current city is in a high-risk country. Turn on only what is safe for others to see.',
  },
} as const;

export const reports = {
  titles: {
    user: 'Report member',
    photo: 'Report photo',
    post: 'Report post',
    comment: 'Report comment',
    message: 'Report message',
    group: 'Report group',
    page: 'Report page',
    event: 'Report event',
  },
  introduction: 'What’s wrong? Only our moderators see who sent a report.',
  reasonLabel: 'Reason',
  reasons: {
    fake_profile: 'Fake profile or impersonation',
    underage: 'Someone under 18',
    harassment: 'Harassment or threats',
    hate: 'Hate speech',
    outing: 'Outing or exposing someone',
    blackmail: 'Blackmail or extortion',
    sexual_content: 'Unwanted sexual content',
    spam: 'Spam or scam',
    other: 'Something else',
  },
  noteLabel: 'Tell us more (optional)',
  evidenceHint: 'Moderators get a copy of what you report, even if it’s changed or deleted later.',
  messageEvidenceHint:
    'Moderators get a copy of this message. If the chat is no longer available, they also get up to 10 earlier messages from this person, and none of yours.',
  submit: 'Send report',
  sent: {
    title: 'Report sent',
    message:
      'Thank you for looking out for the community. We’ll tell you when a moderator has handled it.',
    urgent:
      'This goes to the top of our queue. If anyone is in danger right now, reach out to someone you trust or a local LGBTQ+ organisation.',
    blackmail:
      'This goes to the top of our queue. It isn’t your fault. Paying rarely makes it stop, so keep the messages and talk to someone you trust or a local LGBTQ+ organisation.',
    blockHint:
      'If you block this member, you won’t see each other anywhere on Carnation. We won’t tell them.',
    block: 'Block this member',
    blocked: 'Member blocked',
  },
} as const;

export const chat = {
  title: 'Chats',
  empty: {
    title: 'No chats yet',
    message: 'Open someone’s profile and tap Message to say hello. Chatting is always free.',
  },
  underReview: {
    title: 'Chats open after your review',
    message: 'You can write to members as soon as your profile is approved.',
  },
  names: { unavailable: 'Unavailable', deleted: 'Deleted member', withheld: 'this member' },
  closed: {
    unavailable: 'This conversation is unavailable',
    unavailableHint:
      'If something happened here that we should know about, you can still report it.',
    deleted: 'This member deleted their account, so you can’t reply.',
  },
  preview: {
    none: 'No messages',
    own: 'You: {{text}}',
    draft: 'Draft: {{text}}',
    pending: 'Pending: {{text}}',
    failed: 'Not sent: {{text}}',
  },
  rowLabel: '{{name}}, {{preview}}',
  unreadRowLabel_one: '{{name}}, {{count}} unread message, {{preview}}',
  unreadRowLabel_other: '{{name}}, {{count}} unread messages, {{preview}}',
  start: {
    title: 'Say hello',
    message:
      'Take your time getting to know each other. Keep your address and money to yourself, and meet in public first.',
  },
  offline: 'You’re offline. Messages will send later.',
  rateLimited: 'You’re sending messages very fast. We’ll send this one in a moment.',
  jumpToLatest: 'Go to the latest message',
  composer: {
    placeholder: 'Message',
    send: 'Send',
    addPhoto: 'Add a photo',
    removePhoto: 'Remove the photo',
    attachedPhoto: 'Photo to send',
    tooLong: 'A message can have up to {{limit}} characters. Shorten it or send it in parts.',
    notSaved: 'We couldn’t save this message on your phone. Free up some space and try again.',
  },
  message: {
    ownLabel: 'Options for your message',
    receivedLabel: 'Options for the message you received',
    unsent: 'Message unsent',
    erased: 'Message erased',
    coveredPhoto: 'Photo from someone new',
    coveredPhotoHint: 'Tap to view',
    openPhoto: 'Open the photo',
    copy: 'Copy',
    copied: 'Copied',
    report: 'Report message',
    retry: 'Send again',
  },
  status: { pending: 'Pending', failed: 'Not sent', read: 'Read', disappearing: 'Disappears' },
  failures: {
    spam: 'You’ve sent this same text to {{limit}} new chats in the last hour. Write something else, or try later.',
    conversation_unavailable: 'This conversation is unavailable.',
    photo_unavailable: 'We couldn’t send this photo. Try again, or choose it once more.',
  },
  unsend: {
    action: 'Unsend',
    title: 'Unsend this message?',
    message: 'It’s removed for both of you. They may have seen it already.',
  },
  clear: {
    action: 'Clear chat',
    title: 'Clear this chat?',
    message: 'The messages are removed from all your devices. The other person keeps their copy.',
  },
  menu: { viewProfile: 'View profile', report: 'Report', block: 'Block' },
  lifetime: {
    title: 'Disappearing messages',
    footnote:
      'This applies to new messages from both of you, and either of you can change it. It can’t stop someone from copying or photographing a message.',
    options: { hours0: 'Off', hours24: '24 hours', hours168: '7 days' },
    banners: {
      hours24: 'New messages disappear after 24 hours.',
      hours168: 'New messages disappear after 7 days.',
    },
  },
} as const;

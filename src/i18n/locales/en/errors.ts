export const errors = {
  unknown: 'Something went wrong. Please try again.',
  codes: {
    offline: 'You’re offline. Try again when you’re connected.',
    unreachable: 'We can’t reach Carnation right now. Check your connection and try again.',
    cancelled: 'You’ve been signed out.',

    invalid_input: 'Some of what you entered isn’t valid. Please check it and try again.',
    invalid_image: 'We couldn’t read that photo. Please choose another.',
    underage: 'You must be 18 or older to join Carnation.',

    unauthenticated: 'You’ve been signed out. Please sign in again.',
    invalid_code: 'Code not valid. Check the digits or ask for a new code.',

    forbidden: 'You don’t have permission to do that.',
    onboarding_required: 'Finish your profile first.',
    profile_under_review: 'Your profile is under review. You can do this as soon as it’s approved.',
    profile_rejected: 'Your profile wasn’t approved. Update it and we’ll take another look.',
    profile_hidden: 'Your profile is hidden while we look into reports, so you can’t do this yet.',
    account_banned: 'This account has been banned.',
    moderator_required: 'Only moderators can do that.',
    premium_required: 'This is part of Premium.',
    owner_required: 'Only the owner can do that.',
    membership_required: 'Join the group first.',
    birth_date_locked: 'Your birth date can’t be changed once your profile is approved.',

    not_found: 'This isn’t available.',

    conflict: 'Something changed in the meantime. Refresh and try again.',
    already_decided: 'Another moderator has already decided this.',
    review_outdated: 'This changed while you were reviewing it. Please take another look.',
    already_appealed: 'You’ve already appealed against this ban.',
    photo_limit_reached: 'A profile holds up to 9 photos. Delete or replace one to add another.',
    last_photo_required: 'Your profile needs this photo. You can replace it instead.',

    payload_too_large: 'That’s too much to send at once. Please shorten it.',
    upload_too_large: 'That photo is too large. The limit is 25 MB and 120 megapixels.',
    unsupported_media_type: 'We can’t use that kind of file. Please choose a JPEG or PNG photo.',

    rate_limited: 'You’re doing that very often. Please try again in a little while.',

    internal_error: 'Something went wrong on our side. Please try again.',
    service_unavailable: 'Carnation is unavailable for a moment. Please try again.',
  },
  rateLimits: {
    codesPerAddress: 'The limit on codes for one address is {{limit}} an hour.',
    codesPerIp: 'The limit on codes for one network is {{limit}} an hour.',
    reads: 'The limit on requests is {{limit}} a minute.',
    writes: 'The limit on changes is {{limit}} a minute.',
    uploads: 'The limit on photo uploads is {{limit}} an hour.',
    messages: 'The limit on messages is {{limit}} a minute.',
    posts: 'The limit on posts is {{limit}} an hour.',
    comments: 'The limit on comments is {{limit}} an hour.',
    follows: 'The limit on follows is {{limit}} an hour.',
    reports: 'The limit on reports is {{limit}} a day.',
    creations: 'The limit on new groups, pages and events is {{limit}} a day.',
    feedback: 'The limit on feedback messages is {{limit}} a day.',
  },
  retryInMinutes_one: '{{rule}} Try again in {{count}} minute.',
  retryInMinutes_other: '{{rule}} Try again in {{count}} minutes.',
  retryInHours_one: '{{rule}} Try again in {{count}} hour.',
  retryInHours_other: '{{rule}} Try again in {{count}} hours.',
  photoPicker: {
    permission_denied: 'Allow Carnation to use your camera and photos in your phone’s settings.',
    camera_unavailable: 'The camera isn’t available. Choose a photo from your gallery instead.',
    unreadable_photo: 'We couldn’t read that photo. Please choose another.',
  },
} as const;

export const premium = {
  headline: 'Go further',
  activeHeadline: 'You have Premium',
  benefits: {
    location: 'Meet people in any city',
    invisible: 'Visit profiles invisibly',
    readReceipts: 'See when messages are read',
    photos: 'Up to 9 photos',
    filters: 'More search filters',
    noAds: 'No ads',
  },
  choosePlan: 'Choose a plan',
  plans: {
    '1w': {
      name: '1 week',
      billing: 'Billed weekly',
      buy: 'Get 1 week for {{price}}',
      renewal: 'Renews at {{price}} a week until you cancel.',
    },
    '1m': {
      name: '1 month',
      billing: 'Billed monthly',
      buy: 'Get 1 month for {{price}}',
      renewal: 'Renews at {{price}} a month until you cancel.',
    },
    '3m': {
      name: '3 months',
      billing: 'Billed quarterly',
      buy: 'Get 3 months for {{price}}',
      renewal: 'Renews at {{price}} every 3 months until you cancel.',
    },
    '12m': {
      name: '12 months',
      billing: 'Billed yearly',
      buy: 'Get 12 months for {{price}}',
      renewal: 'Renews at {{price}} a year until you cancel.',
    },
  },
  monthlyPrice: '{{price}} a month',
  restore: 'Restore',
  checkAgain: 'Check again',
  termsSummary:
    'Chat and all safety features are always free. To avoid the next charge, cancel in your store account at least 24 hours before your plan renews.',
  underReview: 'You can get Premium as soon as your profile is approved.',
  purchaseHistoryWarning:
    'The store names Carnation in your purchase history and its e-mail receipts, and it may show on your bank statement. Think about who can see those.',
  plansUnavailable:
    'We couldn’t load the prices. Check that you’re signed in to your phone’s store.',
  resumed: 'Your purchase is confirmed. Welcome to Premium.',
  current: {
    title: 'Your plan',
    complimentary: 'A gift from us',
    complimentaryHint: 'There’s nothing to pay or cancel. A plan that you buy now starts today.',
    renewsOn: 'Renews on {{date}}',
    endsOn: 'Ends on {{date}}',
    billedBy: {
      apple:
        'Billed by the App Store. If you cancel there, you keep Premium until the paid period ends.',
      google:
        'Billed by Google Play. If you cancel there, you keep Premium until the paid period ends.',
    },
    manage: 'Manage subscription',
    manageFailed: 'We couldn’t open the store. Look for Subscriptions in your store account.',
  },
  phases: {
    checking: {
      title: 'Checking purchase',
      message: 'This can take a moment. You can leave this screen.',
    },
    confirmed: { title: 'Welcome to Premium', message: 'All your extras are ready.' },
    cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
    failed: {
      title: 'Purchase failed',
      message: 'Check the payment method in your store account and try again.',
    },
    refused: {
      title: 'Purchase not confirmed',
      message:
        'The store didn’t confirm it, so your plan hasn’t changed. If you were charged, tap Restore or ask the store for a refund.',
    },
    unconfirmed: {
      title: 'Still checking your purchase',
      message:
        'We couldn’t confirm it yet. Don’t buy again: we’ll check each time you open the app.',
    },
    paymentPending: {
      title: 'Waiting for your payment',
      message: 'Premium starts once the store has received it.',
    },
    alreadyOwned: { title: 'You already have this plan', message: 'Tap Restore to use it here.' },
    inUse: {
      title: 'This plan belongs to another account',
      message: 'Sign in to the Carnation account that bought it.',
    },
    expired: { title: 'That plan has ended', message: 'Choose a plan to get Premium again.' },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no running plan. Did you buy it with another one?',
    },
    restoreFailed: {
      title: 'We couldn’t restore your purchase',
      message: 'Check that you’re signed in to your phone’s store and try again.',
    },
  },
} as const;

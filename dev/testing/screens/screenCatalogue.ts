import { COMING_OUT_GROUP_ID, type QueueName } from '@carnation/contract';
import type { RootStackParamList, TabParamList } from '@/navigation/types';
import type { StepName } from '@/screens/onboarding/onboardingSchema';
import type { AccountName, ScreenFixtures } from './screenFixtures';
import type { StepDefinition } from './viewSteps';

type ParamList = Omit<RootStackParamList, 'Tabs'> & TabParamList;

/** One way to open a route. */
export type ViewDefinition<Params> = {
  /** Tells the views of one route apart in test titles and file names. */
  variant?: string;
  /** Defaults to `free`. */
  account?: AccountName;
  /** Opens a sheet or a later step, and must not change anything on the server. */
  steps?: StepDefinition[];
  /** Leaves a view that a change of route does not replace. */
  exitStep?: StepDefinition;
  /** True when `steps` end in a sheet or a confirmation. */
  isDialog?: boolean;
} & (undefined extends Params ? Partial<ParamsSource<Params>> : ParamsSource<Params>);

interface ParamsSource<Params> {
  getParams: (fixtures: ScreenFixtures) => Params;
}

type NonEmptyArray<Item> = [Item, ...Item[]];

/** The steps that lead to each onboarding step from the one before it. */
const ONBOARDING_STEPS: Record<Exclude<StepName, 'name'>, StepDefinition[]> = {
  birthDate: [{ label: 'profile.fields.displayName', text: 'Robin' }, 'common.continue'],
  identity: [{ label: 'profile.fields.birthDate', text: '1996-01-01' }, 'common.continue'],
  city: [{ role: 'radio', name: 'members.identities.non-binary' }, 'common.continue'],
  photo: [
    'profile.fields.homeCity',
    { label: 'navigation.cityPicker.searchAll', text: 'Montevideo' },
    /^\W*Montevideo/,
    'common.continue',
  ],
  consent: ['onboarding.photo.choose', 'profile.picker.gallery', 'common.continue'],
};

const email = 'sam@example.com';
const getConversationParams = ({ conversation }: ScreenFixtures) => ({
  conversationId: conversation.id,
});
const getProfileParams = ({ memberIds }: ScreenFixtures) => ({ memberId: memberIds.premium });
const getPostParams = ({ post }: ScreenFixtures) => ({ postId: post.id });
const getGroupParams = ({ group }: ScreenFixtures) => ({ groupId: group.id });
const getPageParams = ({ page }: ScreenFixtures) => ({ pageId: page.id });
const getEventParams = ({ event }: ScreenFixtures) => ({ eventId: event.id });
const getCountryParams = () => ({ countryCode: 'ES' });
const getArticleParams = ({ article }: ScreenFixtures) => ({ articleId: article.id });

/** Every route and tab. A route without an entry is a type error. */
export const SCREEN_CATALOGUE: {
  [Name in keyof ParamList]: NonEmptyArray<ViewDefinition<ParamList[Name]>>;
} = {
  Welcome: [
    { account: 'signedOut' },
    {
      variant: 'language',
      isDialog: true,
      account: 'signedOut',
      steps: ['settings.language.title'],
    },
    { variant: 'neutral', account: 'signedOut', steps: [{ action: 'makeSignInNeutral' }] },
  ],
  SignInEmail: [{ account: 'signedOut' }],
  SignInCode: [{ account: 'signedOut', getParams: () => ({ email }) }],
  SignInPin: [{ account: 'signedOut', getParams: () => ({ email, code: '042917' }) }],
  Onboarding: [{ account: 'new' }, ...Object.keys(ONBOARDING_STEPS).map(createOnboardingView)],
  PendingReview: [{ account: 'pending' }],
  Rejected: [{ account: 'rejected' }],
  Banned: [{ account: 'banned' }],

  Home: [
    {},
    { variant: 'drawer', steps: ['navigation.openMenu'] },
    { variant: 'pending', account: 'pending' },
    { variant: 'locked', steps: [{ action: 'lockApp' }] },
    { variant: 'forgottenPin', steps: [{ action: 'lockApp' }, 'safety.lock.forgot'] },
    { variant: 'crash', steps: [{ action: 'crashScreen' }], exitStep: 'settings.crash.restart' },
    { variant: 'accountError', steps: [{ action: 'failAccountQuery' }], exitStep: 'common.retry' },
    {
      variant: 'arrivalWarning',
      isDialog: true,
      account: 'highRisk',
      steps: [{ action: 'resetArrivalWarning' }],
      exitStep: 'rights.warning.acknowledge',
    },
  ],
  Map: [
    {},
    { variant: 'showMe', isDialog: true, steps: ['map.showMe.title'] },
    { variant: 'travelGuide', isDialog: true, steps: ['map.guide.open'] },
    { variant: 'list', steps: ['map.showList'] },
  ],
  Members: [{}, { variant: 'filters', isDialog: true, steps: ['members.filters.title'] }],
  Chats: [{}],
  Profile: [{}],

  Conversation: [
    { getParams: getConversationParams },
    {
      variant: 'menu',
      isDialog: true,
      getParams: getConversationParams,
      steps: ['common.moreOptions'],
    },
    {
      variant: 'lifetime',
      isDialog: true,
      getParams: getConversationParams,
      steps: ['common.moreOptions', 'chat.lifetime.title'],
    },
  ],
  MemberProfile: [
    { getParams: getProfileParams },
    { variant: 'longName', getParams: ({ memberIds }) => ({ memberId: memberIds.longName }) },
    {
      variant: 'photoViewer',
      isDialog: true,
      getParams: getProfileParams,
      steps: ['members.profile.photoLabel'],
    },
    {
      variant: 'report',
      isDialog: true,
      getParams: getProfileParams,
      steps: ['common.moreOptions', 'members.profile.report'],
    },
  ],
  FollowList: [
    { getParams: ({ memberIds }) => ({ memberId: memberIds.free, direction: 'followers' }) },
  ],
  EditProfile: [{}],
  Visitors: [{}],
  BlockedMembers: [{}],
  PostDetail: [
    { getParams: getPostParams },
    { variant: 'menu', isDialog: true, getParams: getPostParams, steps: ['feed.post.options'] },
  ],
  PostComposer: [
    {},
    { variant: 'destination', isDialog: true, steps: ['feed.composer.destination'] },
    { variant: 'story', getParams: () => ({ scope: 'group', scopeId: COMING_OUT_GROUP_ID }) },
  ],
  Stories: [{}],
  Challenge: [{}, { variant: 'answered', account: 'premium' }],
  Notifications: [{}],
  Premium: [{}, { variant: 'active', account: 'premium' }],
  Rights: [
    {},
    { variant: 'highRisk', getParams: () => ({ countryCode: 'UG' }) },
    { variant: 'guides', steps: [{ role: 'radio', name: 'rights.sections.guide' }] },
    { variant: 'countryPicker', isDialog: true, steps: ['rights.country'] },
  ],
  Article: [{ getParams: getArticleParams }],

  Groups: [{}],
  GroupDetail: [
    { getParams: getGroupParams },
    {
      variant: 'ownerMenu',
      isDialog: true,
      account: 'premium',
      getParams: getGroupParams,
      steps: ['common.moreOptions'],
    },
  ],
  GroupForm: [{}, { variant: 'cityPicker', isDialog: true, steps: ['communities.city'] }],
  GroupMembers: [{ account: 'premium', getParams: getGroupParams }],
  GroupRemovals: [{ account: 'premium', getParams: getGroupParams }],
  Pages: [{}],
  PageDetail: [
    { getParams: getPageParams },
    { variant: 'owner', account: 'pageOwner', getParams: getPageParams },
  ],
  PageForm: [{ account: 'pageOwner', getParams: ({ page }) => ({ page }) }],
  Events: [{}, { variant: 'dateFilter', isDialog: true, steps: ['events.dates.any'] }],
  EventDetail: [
    { getParams: getEventParams },
    {
      variant: 'hostMenu',
      isDialog: true,
      account: 'pageOwner',
      getParams: getEventParams,
      steps: ['common.moreOptions'],
    },
  ],
  EventForm: [
    {},
    { variant: 'invalid', steps: ['events.form.submit'] },
    { variant: 'position', isDialog: true, steps: ['events.form.position'] },
  ],
  EventAttendees: [{ account: 'pageOwner', getParams: getEventParams }],
  EventInvite: [{ account: 'pageOwner', getParams: getEventParams }],

  Settings: [{}, { variant: 'signOut', isDialog: true, steps: ['auth.signOut'] }],
  NotificationSettings: [{}],
  PrivacySettings: [{}],
  PhoneProtection: [{}],
  PinSetup: [{ getParams: () => ({ mode: 'enable' }) }],
  DuressPin: [{}],
  AppIcon: [{}],
  Devices: [{}],
  ChangeEmail: [{}],
  Feedback: [
    {},
    {
      variant: 'diagnostics',
      steps: [{ role: 'switch', name: 'settings.feedback.attachDiagnostics' }],
    },
  ],
  LegalDocument: [{ getParams: () => ({ documentId: 'privacy' }) }],
  Licenses: [{}],
  DataExport: [{}],
  DeleteAccount: [{}],

  Moderation: [{ account: 'moderator' }],
  ModerationQueue: [
    createQueueView('reports'),
    createQueueView('profiles'),
    createQueueView('photos'),
    createQueueView('appeals'),
    { ...createQueueView('profiles'), variant: 'profile', steps: [/^\W*Luca/] },
    { ...createQueueView('photos'), variant: 'photo', steps: [/^\W*Kenji/] },
    { ...createQueueView('appeals'), variant: 'appeal', steps: [/^\W*Grant/] },
  ],
  ReportCase: [
    { account: 'moderator', getParams: ({ reportCase }) => ({ caseId: reportCase.id }) },
  ],
  MemberLookUp: [{ account: 'moderator' }],
  MemberHistory: [
    { account: 'moderator', getParams: ({ memberIds }) => ({ memberId: memberIds.banned }) },
    {
      variant: 'ban',
      isDialog: true,
      account: 'moderator',
      getParams: getProfileParams,
      steps: ['moderation.members.ban'],
    },
  ],
  PageVerification: [{ account: 'moderator' }],
  AuditLog: [{ account: 'moderator' }],
  AdList: [{ account: 'moderator' }],
  AdEditor: [{ account: 'moderator', getParams: ({ ad }) => ({ ad }) }],
  ChallengeSchedule: [{ account: 'moderator' }],
  ChallengeForm: [{ account: 'moderator' }],
  RightsCountries: [{ account: 'moderator' }],
  RightsForm: [
    { account: 'moderator', getParams: getCountryParams },
    {
      variant: 'event',
      isDialog: true,
      account: 'moderator',
      getParams: getCountryParams,
      steps: ['rights.editor.addEvent'],
    },
  ],
  Articles: [{ account: 'moderator' }],
  ArticleForm: [{ account: 'moderator', getParams: getArticleParams }],
  FeedbackInbox: [{ account: 'moderator' }],
  Usage: [{ account: 'moderator' }],
};

function createOnboardingView(variant: string, index: number): ViewDefinition<undefined> {
  return {
    variant,
    account: 'new',
    steps: Object.values(ONBOARDING_STEPS)
      .slice(0, index + 1)
      .flat(),
  };
}

function createQueueView(queueName: QueueName): ViewDefinition<ParamList['ModerationQueue']> {
  return { variant: queueName, account: 'moderator', getParams: () => ({ queueName }) };
}

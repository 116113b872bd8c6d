import type { QueueName } from '@carnation/contract';
import type { RootStackParamList, TabParamList } from '@/navigation/types';
import type { AccountName, ScreenFixtures } from './screenFixtures';

type ParamList = Omit<RootStackParamList, 'Tabs'> & TabParamList;

/** The name of a button to tap, another control to tap, or a field to fill in. */
export type ViewStep =
  | string
  | RegExp
  | { role: 'radio' | 'tab'; name: string | RegExp }
  | { label: string; text: string };

/** One way to open a route. */
export type ViewDefinition<Params> = {
  /** Tells the views of one route apart in test titles and file names. */
  variant?: string;
  /** Defaults to `free`. */
  account?: AccountName;
  /** Opens a sheet or a later step, and must not change anything on the server. */
  steps?: ViewStep[];
  /** True when `steps` end in a sheet or a confirmation. */
  isDialog?: boolean;
} & (undefined extends Params ? Partial<ParamsSource<Params>> : ParamsSource<Params>);

interface ParamsSource<Params> {
  getParams: (fixtures: ScreenFixtures) => Params;
}

type NonEmptyArray<Item> = [Item, ...Item[]];

const STEPS_TO_IDENTITY: ViewStep[] = [
  { label: 'Display name', text: 'Robin' },
  'Continue',
  { label: 'Birth date', text: '1996-01-01' },
  'Continue',
];
const STEPS_TO_PHOTO: ViewStep[] = [
  ...STEPS_TO_IDENTITY,
  { role: 'radio', name: 'Non-binary' },
  'Continue',
  /^Home city/,
  { label: 'Search for a country or city', text: 'Montevideo' },
  /^Montevideo/,
  'Continue',
];

const email = 'sam@example.com';
const getConversationParams = ({ conversation }: ScreenFixtures) => ({
  conversationId: conversation.id,
});
const getProfileParams = ({ memberIds }: ScreenFixtures) => ({ memberId: memberIds.premium });
const getGroupParams = ({ group }: ScreenFixtures) => ({ groupId: group.id });
const getPageParams = ({ page }: ScreenFixtures) => ({ pageId: page.id });
const getEventParams = ({ event }: ScreenFixtures) => ({ eventId: event.id });
const getArticleParams = ({ article }: ScreenFixtures) => ({ articleId: article.id });

/** Every route and tab. A route without an entry is a type error. */
export const SCREEN_CATALOGUE: {
  [Name in keyof ParamList]: NonEmptyArray<ViewDefinition<ParamList[Name]>>;
} = {
  Welcome: [{ account: 'signedOut' }],
  SignInEmail: [{ account: 'signedOut' }],
  SignInCode: [{ account: 'signedOut', getParams: () => ({ email }) }],
  SignInPin: [{ account: 'signedOut', getParams: () => ({ email, code: '042917' }) }],
  Onboarding: [
    { account: 'new' },
    { variant: 'identity', account: 'new', steps: STEPS_TO_IDENTITY },
    { variant: 'photo', account: 'new', steps: STEPS_TO_PHOTO },
  ],
  PendingReview: [{ account: 'pending' }],
  Rejected: [{ account: 'rejected' }],
  Banned: [{ account: 'banned' }],

  Home: [
    {},
    { variant: 'drawer', steps: ['Open menu'] },
    { variant: 'pending', account: 'pending' },
  ],
  Map: [
    {},
    { variant: 'showMe', isDialog: true, steps: ['Show me'] },
    { variant: 'travelGuide', isDialog: true, steps: ['Travel guide'] },
  ],
  Members: [{}, { variant: 'filters', isDialog: true, steps: ['Filters'] }],
  Chats: [{}],
  Profile: [{}],

  Conversation: [
    { getParams: getConversationParams },
    { variant: 'menu', isDialog: true, getParams: getConversationParams, steps: ['More options'] },
  ],
  MemberProfile: [
    { getParams: getProfileParams },
    { variant: 'longName', getParams: ({ memberIds }) => ({ memberId: memberIds.longName }) },
    {
      variant: 'report',
      isDialog: true,
      getParams: getProfileParams,
      steps: ['More options', 'Report profile'],
    },
  ],
  FollowList: [
    { getParams: ({ memberIds }) => ({ memberId: memberIds.free, direction: 'followers' }) },
  ],
  EditProfile: [{}],
  Visitors: [{}],
  BlockedMembers: [{}],
  PostDetail: [{ getParams: ({ post }) => ({ postId: post.id }) }],
  PostComposer: [{}],
  Stories: [{}],
  Challenge: [{}],
  Notifications: [{}],
  Premium: [{}, { variant: 'active', account: 'premium' }],
  Rights: [{}, { variant: 'highRisk', getParams: () => ({ countryCode: 'UG' }) }],
  Article: [{ getParams: getArticleParams }],

  Groups: [{}],
  GroupDetail: [{ getParams: getGroupParams }],
  GroupForm: [{}, { variant: 'cityPicker', isDialog: true, steps: [/^City/] }],
  GroupMembers: [{ account: 'premium', getParams: getGroupParams }],
  GroupRemovals: [{ account: 'premium', getParams: getGroupParams }],
  Pages: [{}],
  PageDetail: [
    { getParams: getPageParams },
    { variant: 'owner', account: 'pageOwner', getParams: getPageParams },
  ],
  PageForm: [{ account: 'pageOwner', getParams: ({ page }) => ({ page }) }],
  Events: [{}, { variant: 'dateFilter', isDialog: true, steps: ['Any date'] }],
  EventDetail: [
    { getParams: getEventParams },
    {
      variant: 'hostMenu',
      isDialog: true,
      account: 'pageOwner',
      getParams: getEventParams,
      steps: ['More options'],
    },
  ],
  EventForm: [{}, { variant: 'invalid', steps: ['Create event'] }],
  EventAttendees: [{ account: 'pageOwner', getParams: getEventParams }],
  EventInvite: [{ account: 'pageOwner', getParams: getEventParams }],

  Settings: [{}, { variant: 'signOut', isDialog: true, steps: ['Sign out'] }],
  NotificationSettings: [{}],
  PrivacySettings: [{}],
  PhoneProtection: [{}],
  PinSetup: [{ getParams: () => ({ mode: 'enable' }) }],
  DuressPin: [{}],
  AppIcon: [{}],
  Devices: [{}],
  ChangeEmail: [{}],
  Feedback: [{}],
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
    { ...createQueueView('profiles'), variant: 'profile', steps: [/^Luca/] },
    { ...createQueueView('photos'), variant: 'photo', steps: [/^Kenji/] },
    { ...createQueueView('appeals'), variant: 'appeal', steps: [/^Grant/] },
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
      steps: ['Ban'],
    },
  ],
  PageVerification: [{ account: 'moderator' }],
  AuditLog: [{ account: 'moderator' }],
  AdList: [{ account: 'moderator' }],
  AdEditor: [{ account: 'moderator', getParams: ({ ad }) => ({ ad }) }],
  ChallengeSchedule: [{ account: 'moderator' }],
  ChallengeForm: [{ account: 'moderator' }],
  RightsCountries: [{ account: 'moderator' }],
  RightsForm: [{ account: 'moderator', getParams: () => ({ countryCode: 'ES' }) }],
  Articles: [{ account: 'moderator' }],
  ArticleForm: [{ account: 'moderator', getParams: getArticleParams }],
  FeedbackInbox: [{ account: 'moderator' }],
  Usage: [{ account: 'moderator' }],
};

function createQueueView(queueName: QueueName): ViewDefinition<ParamList['ModerationQueue']> {
  return { variant: queueName, account: 'moderator', getParams: () => ({ queueName }) };
}

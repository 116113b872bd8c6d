import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { countryCodeSchema, languageSchema, timestampSchema } from '../core/primitives';
import { createPagedSchema } from '../core/query';
import { createNameSchema, createTextSchema } from '../core/validation';

export const LEGAL_STATUSES = [
  'legal',
  'criminalised',
  'de_facto_criminalised',
  'varies_by_region',
  'unknown',
] as const;
export const PENALTIES = ['none', 'prison', 'life', 'corporal', 'death', 'unknown'] as const;
export const RIGHTS_WARNINGS = [
  'persecution_reported',
  'morality_laws_used',
  'change_pending',
  'offence_in_armed_forces',
  'higher_age_limit',
] as const;
export const RIGHTS_TOPICS = [
  'marriage',
  'civilUnion',
  'jointAdoption',
  'employmentProtection',
  'conversionTherapyBan',
  'expressionRestricted',
] as const;
export const RIGHTS_TOPIC_VALUES = ['yes', 'no', 'varies_by_region', 'unknown'] as const;
export const RIGHTS_EVENT_TYPES = [
  'decriminalised',
  'criminalised',
  'penalty_increased',
  'marriage',
  'civil_union',
  'joint_adoption',
  'employment_protection',
  'conversion_therapy_ban',
  'legal_gender_recognition',
  'expression_restricted',
] as const;

export type RightsTopic = (typeof RIGHTS_TOPICS)[number];
export type RightsTopicValue = (typeof RIGHTS_TOPIC_VALUES)[number];

export const MAX_RIGHTS_NOTE_LENGTH = 500;
export const MAX_RIGHTS_EVENT_LENGTH = 200;
export const MAX_RIGHTS_EVENT_COUNT = 50;

export const rightsYearSchema = z.int().min(1000).max(2199);
export const rightsEventTextSchema = createNameSchema(1, MAX_RIGHTS_EVENT_LENGTH);

/** An event of a known type is worded from a template. `other` carries a moderator's own text. */
export const rightsEventSchema = z.discriminatedUnion('type', [
  z.object({ year: rightsYearSchema, type: z.enum(RIGHTS_EVENT_TYPES) }),
  z.object({ year: rightsYearSchema, type: z.literal('other'), text: rightsEventTextSchema }),
]);
export type RightsEvent = z.infer<typeof rightsEventSchema>;

const legalSituationSchema = z.object({
  sameSexActs: z.enum(LEGAL_STATUSES),
  maximumPenalty: z.enum(PENALTIES),
  warning: z.enum(RIGHTS_WARNINGS).nullable(),
});
export type LegalSituation = z.infer<typeof legalSituationSchema>;

const topicValueSchema = z.enum(RIGHTS_TOPIC_VALUES);
const statusFlagsSchema = legalSituationSchema.extend({
  marriage: topicValueSchema,
  civilUnion: topicValueSchema,
  jointAdoption: topicValueSchema,
  employmentProtection: topicValueSchema,
  conversionTherapyBan: topicValueSchema,
  expressionRestricted: topicValueSchema,
});

/** The fields that a moderator can override. */
export const rightsFactsSchema = statusFlagsSchema.extend({
  /** Shown to members after the summary. */
  note: createTextSchema(0, MAX_RIGHTS_NOTE_LENGTH),
  events: z.array(rightsEventSchema).max(MAX_RIGHTS_EVENT_COUNT),
});
export type RightsFacts = z.infer<typeof rightsFactsSchema>;
export type RightsField = keyof RightsFacts;
export const RIGHTS_FIELDS = rightsFactsSchema.keyof().options;

export const countryRightsSchema = z.object({
  countryCode: z.string(),
  countryName: z.string(),
  summary: z.string(),
  statusFlags: statusFlagsSchema,
  isHighRisk: z.boolean(),
  note: z.string().nullable(),
  /** Newest first. */
  history: z.array(z.object({ year: z.number(), text: z.string() })),
  sources: z.array(z.object({ name: z.string(), url: z.string() })),
  /** The year in which the sources last confirmed `sameSexActs`. */
  asOfYear: z.number().nullable(),
  isEdited: z.boolean(),
  updatedAt: timestampSchema,
});
export type CountryRights = z.infer<typeof countryRightsSchema>;

const highRiskCountrySchema = legalSituationSchema.extend({
  countryCode: z.string(),
  countryName: z.string(),
  /** The IANA time zones that only this country's cities use. */
  timeZones: z.array(z.string()),
});
export type HighRiskCountry = z.infer<typeof highRiskCountrySchema>;

const editableRightsSchema = z.object({
  countryCode: z.string(),
  facts: rightsFactsSchema,
  referenceFacts: rightsFactsSchema,
  overriddenFields: z.array(rightsFactsSchema.keyof()),
  reviewNote: z.string().nullable(),
});
export type EditableRights = z.infer<typeof editableRightsSchema>;

const countryParamsSchema = z.object({ countryCode: countryCodeSchema });
const languageQuerySchema = z.object({ language: languageSchema.default('en') });
const editorRoute = {
  path: '/moderation/rights/:countryCode',
  access: 'moderator',
  params: countryParamsSchema,
  response: editableRightsSchema,
} as const;

export const rightsEndpoints = {
  getRights: defineEndpoint({
    summary: "Get a country's legal situation and history, worded in `language`",
    method: 'GET',
    path: '/rights/:countryCode',
    access: 'notBanned',
    params: countryParamsSchema,
    query: languageQuerySchema,
    response: countryRightsSchema,
  }),
  listHighRiskCountries: defineEndpoint({
    summary: 'List every high-risk country on one page',
    method: 'GET',
    path: '/high-risk-countries',
    access: 'notBanned',
    query: languageQuerySchema,
    response: createPagedSchema(highRiskCountrySchema),
  }),
  getEditableRights: defineEndpoint({
    ...editorRoute,
    summary: "Get a country's facts with their reference values and review note",
    method: 'GET',
  }),
  updateRights: defineEndpoint({
    ...editorRoute,
    summary: 'Remove the overrides of `revertedFields`, then override the fields that are given',
    method: 'PATCH',
    body: rightsFactsSchema.partial().extend({
      revertedFields: z.array(rightsFactsSchema.keyof()).max(RIGHTS_FIELDS.length).default([]),
    }),
  }),
};

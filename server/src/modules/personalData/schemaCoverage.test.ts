import { getTableName, is } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import { expect, test } from 'vitest';
import * as schema from '../../db/schema';
import { EXPORT_RULES, UNEXPORTED_REFERENCES } from './exportRules';

/** The rows that outlive an account. An 'account.deleting' subscriber erases what is personal in them. */
const RETAINED_REFERENCES = [
  'audit_entries.memberId',
  'audit_entries.moderatorId',
  'conversations.firstMemberId',
  'conversations.secondMemberId',
  'event_attendees.inviterId',
  'events.creatorId',
  'groups.ownerId',
  'messages.senderId',
  'report_cases.ownerId',
  'reports.reporterId',
  'uploads.ownerId',
];

const getColumnPath = column => `${getTableName(column.table)}.${column.name}`;
const tables = Object.values(schema)
  .filter(value => is(value, PgTable))
  .map(getTableConfig);
const references = tables
  .flatMap(table => table.foreignKeys)
  .filter(key => [schema.accounts, schema.members].includes(key.reference().foreignTable))
  .map(key => ({ path: getColumnPath(key.reference().columns[0]), onDelete: key.onDelete }));
const referencePaths = references.map(reference => reference.path).sort();

test('every column that is named after a member has a foreign key', () => {
  const memberColumnPaths = tables
    .flatMap(table => table.columns)
    .filter(column =>
      /(account|member|user|owner|author|sender|recipient|actor|creator|viewer|inviter)Id$/i.test(
        column.name,
      ),
    )
    .map(getColumnPath);
  expect(memberColumnPaths.filter(path => !referencePaths.includes(path))).toEqual([
    // The trigger index_member_name deletes these rows, which saves an index on the column.
    'name_suffixes.memberId',
  ]);
});

test('every reference to a member cascades, or is set to null and listed in RETAINED_REFERENCES', () => {
  const uncoveredReferences = references.filter(
    ({ path, onDelete }) =>
      onDelete !== (RETAINED_REFERENCES.includes(path) ? 'set null' : 'cascade'),
  );
  expect(uncoveredReferences).toEqual([]);
});

test('every reference to a member is in EXPORT_RULES or UNEXPORTED_REFERENCES', () => {
  const coveredPaths = [
    ...EXPORT_RULES.map(rule => rule.ownerColumn),
    ...Object.values(UNEXPORTED_REFERENCES).flat(),
  ].map(getColumnPath);
  expect(referencePaths.filter(path => !coveredPaths.includes(path))).toEqual([]);
});

test('no export rule selects a secret', () => {
  const fieldNames = EXPORT_RULES.flatMap(rule => Object.keys(rule.fields));
  expect(fieldNames.filter(name => /hash|token|secret|salt/i.test(name))).toEqual([]);
});

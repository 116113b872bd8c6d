import {
  RIGHTS_FIELDS,
  type EditableRights,
  type RightsFacts,
  type RightsField,
} from '@carnation/contract';

export function isFieldEqual(field: RightsField, first: RightsFacts, second: RightsFacts): boolean {
  return JSON.stringify(first[field]) === JSON.stringify(second[field]);
}

/** Returns the request for `values`. It omits untouched fields, so another moderator's edits stay. */
export function getRightsChanges(
  { facts, referenceFacts, overriddenFields }: EditableRights,
  values: RightsFacts,
): Partial<RightsFacts> & { revertedFields: RightsField[] } {
  const revertedFields = overriddenFields.filter(field =>
    isFieldEqual(field, values, referenceFacts),
  );
  const changedFields = RIGHTS_FIELDS.filter(
    field => !revertedFields.includes(field) && !isFieldEqual(field, values, facts),
  );
  return {
    ...Object.fromEntries(changedFields.map(field => [field, values[field]])),
    revertedFields,
  };
}

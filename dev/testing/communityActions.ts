import { endpoints } from '@carnation/contract';
import type { EndpointInput, Group, Page } from '@carnation/contract';
import { CITY_IDS } from '../seed/cityIds';
import type { TestMember } from './memberFactory';

const DEFAULT_INPUT = { name: 'Lavender', cityId: CITY_IDS.chicago };

export function createGroup(
  owner: TestMember,
  input?: Partial<EndpointInput<typeof endpoints.createGroup>>,
): Promise<Group> {
  return owner.api.call(endpoints.createGroup, {
    ...DEFAULT_INPUT,
    category: 'interest',
    ...input,
  });
}

export function createPage(
  owner: TestMember,
  input?: Partial<EndpointInput<typeof endpoints.createPage>>,
): Promise<Page> {
  return owner.api.call(endpoints.createPage, { ...DEFAULT_INPUT, type: 'bar', ...input });
}

import { endpoints } from '@carnation/contract';
import { useEndpointMutation, type ApiMutation } from './hooks';

export function useCreateReport(): ApiMutation<'createReport'> {
  return useEndpointMutation(endpoints.createReport);
}

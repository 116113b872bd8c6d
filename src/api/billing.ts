import { endpoints, MINUTE_MS, type Receipt } from '@carnation/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Plan } from '@/services/billing';
import { useServices } from '@/services/ServicesContext';
import { setEndpointData } from './cache';
import { callEndpoint } from './client';
import { useEndpointQuery, type ApiQuery } from './hooks';
import { refreshMe } from './me';

export function useBillingStatus(): ApiQuery<'getBillingStatus'> {
  return useEndpointQuery(endpoints.getBillingStatus, {});
}

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['storePlans'],
    queryFn: () => billing.getPlans(),
    staleTime: MINUTE_MS,
    meta: { isPersisted: false },
  });
}

/** Resolves once the cached account reflects the purchase. Rejects with an `ApiError`. */
export async function submitReceipt(receipt: Receipt): Promise<void> {
  const status = await callEndpoint(endpoints.confirmReceipt, receipt);
  setEndpointData(endpoints.getBillingStatus, {}, status);
  await refreshMe();
}

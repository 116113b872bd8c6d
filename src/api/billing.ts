import { endpoints, MINUTE_MS, type Receipt } from '@carnation/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Plan } from '@/services/billing';
import { useServices } from '@/services/ServicesContext';
import { invalidateEndpoints, patchEntity, setEndpointData } from './cache';
import { callEndpoint } from './client';
import { useEndpointQuery, type ApiQuery } from './hooks';
import { refreshMe, storeMe } from './me';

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

export function refreshBillingStatus(): Promise<void> {
  return invalidateEndpoints(endpoints.getBillingStatus);
}

/** Refetches the account. If that fails, ends premium in the cached account. */
export async function expirePremium(memberId: string): Promise<void> {
  await callEndpoint(endpoints.getMe, {}).then(storeMe, () =>
    patchEntity([endpoints.getMe], memberId, me => ({
      isPremium: false,
      invisible: false,
      cityOverride: null,
      currentCity: me.deviceCity ?? me.homeCity,
    })),
  );
}

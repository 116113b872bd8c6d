import { endpoints } from '@carnation/contract';
import { patchEntity, removeEntity } from './cache';
import { callEndpoint } from './client';
import {
  useEndpointMutation,
  useEndpointPagedQuery,
  type ApiMutation,
  type ApiPagedQuery,
} from './hooks';
import { storeMe, useMe } from './me';

export function useUpdatePrivacySettings(): ApiMutation<'updateMe'> {
  const { id } = useMe();
  return useEndpointMutation(endpoints.updateMe, {
    updateOptimistically: settings => patchEntity([endpoints.getMe], id, () => settings),
    onSuccess: storeMe,
  });
}

export function useSetPin(): ApiMutation<'setPin'> {
  return useEndpointMutation(endpoints.setPin, {
    isErrorShownInline: true,
    invalidates: [endpoints.listSessions],
  });
}

export function useVerifyPin(): ApiMutation<'verifyPin'> {
  return useEndpointMutation(endpoints.verifyPin, { isErrorShownInline: true });
}

export function useRemovePin(): ApiMutation<'removePin'> {
  return useEndpointMutation(endpoints.removePin, {
    isErrorShownInline: true,
    invalidates: [endpoints.listSessions],
  });
}

export function useRequestPinReset(): ApiMutation<'requestPinReset'> {
  return useEndpointMutation(endpoints.requestPinReset, { isErrorShownInline: true });
}

/** Resolves to true if a reset was pending. `pin` is sent only in that case. */
export async function cancelPinReset(pin: string): Promise<boolean> {
  const { resetAt } = await callEndpoint(endpoints.getPinStatus, {});
  if (resetAt !== null) {
    await callEndpoint(endpoints.verifyPin, { pin });
  }
  return resetAt !== null;
}

export function useDeviceSessions(): ApiPagedQuery<'listSessions'> {
  return useEndpointPagedQuery(endpoints.listSessions, {});
}

export function useRevokeSession(): ApiMutation<'revokeSession'> {
  return useEndpointMutation(endpoints.revokeSession, {
    onSuccess: (_response, { id }) => removeEntity([endpoints.listSessions], id),
  });
}

export function useRequestEmailChange(): ApiMutation<'requestEmailChange'> {
  return useEndpointMutation(endpoints.requestEmailChange, { isErrorShownInline: true });
}

export function useConfirmEmailChange(): ApiMutation<'confirmEmailChange'> {
  return useEndpointMutation(endpoints.confirmEmailChange, {
    isErrorShownInline: true,
    onSuccess: storeMe,
  });
}

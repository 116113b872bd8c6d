import { endpoints } from '@carnation/contract';
import { useCallback } from 'react';
import { useServices } from '@/services/ServicesContext';
import { useEndpointMutation, type ApiMutation } from './hooks';
import { signOut, startSession } from './session';

export function useRequestCode(): ApiMutation<'requestCode'> {
  return useEndpointMutation(endpoints.requestCode, { isErrorShownInline: true });
}

export function useVerifyCode(): ApiMutation<'verifyCode'> {
  const services = useServices();
  return useEndpointMutation(endpoints.verifyCode, {
    isErrorShownInline: true,
    onSuccess: ({ token }, { pin }) => startSession(services, token, pin),
  });
}

export function useSignOut(): () => Promise<void> {
  const services = useServices();
  return useCallback(() => signOut(services), [services]);
}

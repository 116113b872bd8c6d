import { signOut } from '@/api/session';
import type { PinHandler } from '@/components/pin/PinPrompt';
import { isDuressPin } from '@/services/appLock/devicePin';
import { useServices } from '@/services/ServicesContext';

/** Wraps the handler of a prompt for the current PIN, so that the duress PIN signs out there too. */
export function useDuressCheck(handlePin: PinHandler): PinHandler {
  const services = useServices();
  return async pin => {
    if (await isDuressPin(services, pin)) {
      await signOut(services);
      return null;
    }
    return handlePin(pin);
  };
}

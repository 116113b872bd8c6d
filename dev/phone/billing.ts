import { DevSettings } from 'react-native';
import { billing as nativeBilling } from '@/services/native/billing';
import { secureStorage } from '@/services/native/storage';
import { createFakeBilling } from '../billing/fakeBilling';
import { BILLING_OUTCOMES, type BillingOutcome } from '../billing/fakeReceipt';

let selectedOutcome: BillingOutcome = 'succeed';

for (const outcome of BILLING_OUTCOMES) {
  DevSettings.addMenuItem(`Next purchase: ${outcome}`, () => {
    selectedOutcome = outcome;
  });
}

export const billing = createFakeBilling(nativeBilling.store, secureStorage, () => selectedOutcome);

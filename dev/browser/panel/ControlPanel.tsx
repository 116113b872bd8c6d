import type { ReactElement } from 'react';
import { BillingSection } from './BillingSection';
import { DeviceSection } from './DeviceSection';
import { LoginSection } from './LoginSection';
import { MailSection } from './MailSection';

export function ControlPanel(): ReactElement {
  return (
    <>
      <LoginSection />
      <DeviceSection />
      <BillingSection />
      <MailSection />
    </>
  );
}

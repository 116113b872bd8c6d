import type { ReactElement } from 'react';
import { BillingSection } from './BillingSection';
import { DeviceSection } from './DeviceSection';
import { LoginSection } from './LoginSection';
import { MailSection } from './MailSection';
import { NotificationSection } from './NotificationSection';

export function ControlPanel(): ReactElement {
  return (
    <>
      <LoginSection />
      <DeviceSection />
      <BillingSection />
      <NotificationSection />
      <MailSection />
    </>
  );
}

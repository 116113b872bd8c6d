import type { ReactElement } from 'react';
import type { BillingOutcome } from '../../billing/fakeReceipt';
import { usePreviewControls } from '../services/previewControls';
import { PanelSection, PanelSelect } from './PanelControls';

const OUTCOME_OPTIONS: { label: string; value: BillingOutcome }[] = [
  { label: 'Succeeds', value: 'succeed' },
  { label: 'Is cancelled', value: 'cancel' },
  { label: 'Fails in the store', value: 'fail' },
  { label: 'Is confirmed slowly', value: 'slow' },
  { label: 'Is refused by the server', value: 'refused' },
];

export function BillingSection(): ReactElement {
  const billingOutcome = usePreviewControls(controls => controls.billingOutcome);
  return (
    <PanelSection title="Store">
      <PanelSelect
        label="Next purchase"
        value={billingOutcome}
        options={OUTCOME_OPTIONS}
        onChange={outcome => usePreviewControls.setState({ billingOutcome: outcome })}
      />
    </PanelSection>
  );
}

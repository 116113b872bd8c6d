import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { ControlPanel } from './ControlPanel';

export const CONTROL_PANEL_ID = 'control-panel';

/**
 * Renders the panel into the preview page from inside its iframe, so that the panel and the
 * stand-ins share their modules. Does nothing when the app is the top-level page.
 */
export function mountControlPanel(): void {
  const slot = window.parent.document.getElementById(CONTROL_PANEL_ID);
  if (slot === null) {
    return;
  }
  const container = slot.ownerDocument.createElement('div');
  slot.replaceChildren(container);
  // The panel keeps working while the simulated phone is offline.
  const client = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
  });
  createRoot(container).render(
    <QueryClientProvider client={client}>
      <ControlPanel />
    </QueryClientProvider>,
  );
}

import { useState, type ReactElement } from 'react';
import { CONTROL_PANEL_ID } from './mountControlPanel';
import { PanelCheckbox } from './PanelControls';
import './preview.css';

/** The app runs in an iframe, so that its modals and window size are those of the phone. */
export function PreviewPage(): ReactElement {
  const [isWide, setIsWide] = useState(false);
  return (
    <div className="preview">
      <iframe
        title="Carnation"
        className={isWide ? 'wide' : undefined}
        src={`/?app&${window.location.search.slice(1)}`}
      />
      <aside>
        <h1>Carnation preview</h1>
        <p>Each tab is a separate phone. Open a second tab to be two members at once.</p>
        <PanelCheckbox label="Wide screen" isChecked={isWide} onChange={setIsWide} />
        <div id={CONTROL_PANEL_ID} />
      </aside>
    </div>
  );
}

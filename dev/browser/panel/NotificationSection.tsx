import type { ReactElement } from 'react';
import { pressNotification, setNotificationsDenied } from '../services/notificationTray';
import { usePreviewControls } from '../services/previewControls';
import { push } from '../services/push';
import { PanelCheckbox, PanelSection } from './PanelControls';

function emitSampleNotification(): Promise<void> {
  const id = crypto.randomUUID();
  return push.emit({ id, type: 'report_handled', targetId: id, actorName: null, text: null });
}

export function NotificationSection(): ReactElement {
  const { areNotificationsDenied, trayNotifications } = usePreviewControls();
  return (
    <PanelSection title="Phone notifications">
      <PanelCheckbox
        label="Deny notifications"
        isChecked={areNotificationsDenied}
        onChange={setNotificationsDenied}
      />
      <button type="button" onClick={emitSampleNotification}>
        Emit a sample
      </button>
      {trayNotifications.map(({ target, title, body }) => (
        <article key={target.id}>
          <strong>{title}</strong>
          <p>{body}</p>
          <button type="button" onClick={() => pressNotification(target)}>
            Open
          </button>
        </article>
      ))}
    </PanelSection>
  );
}

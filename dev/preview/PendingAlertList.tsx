import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { alertStore, deliverAlert } from '../browser/browserNotifications';

const FIRE_TIME_FORMAT = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export function PendingAlertList(): ReactElement {
  const pendingAlerts = useStore(alertStore, (state) => state.pendingAlerts);
  if (pendingAlerts.length === 0) {
    return <p>None yet. Allow notifications, then add a plan or a reminder.</p>;
  }
  return (
    <ul className="alert-list">
      {pendingAlerts.map((alert) => (
        <li key={alert.id} className="panel-row">
          <div>
            {alert.title}
            <p>{FIRE_TIME_FORMAT.format(alert.fireAtMs)}</p>
          </div>
          <button aria-label={`Fire now: ${alert.title}`} onClick={() => deliverAlert(alert)}>
            Fire now
          </button>
        </li>
      ))}
    </ul>
  );
}

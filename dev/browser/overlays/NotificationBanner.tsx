import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { alertStore, deliverDueAlerts, dismissAlert, tapAlert } from '../browserNotifications';

const POLL_INTERVAL_MS = 1000;

export function NotificationBanner(): ReactElement | null {
  const alert = useStore(alertStore, (state) => state.deliveredAlert);

  useEffect(() => {
    const intervalId = setInterval(deliverDueAlerts, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    alert && (
      <section className="system-ui banner" aria-label="Notification">
        <button className="banner-content" onClick={() => tapAlert(alert)}>
          <span className="banner-icon" aria-hidden>
            ♥
          </span>
          <strong>{alert.title}</strong>
          <span>{alert.body}</span>
        </button>
        <button className="banner-dismiss" aria-label="Dismiss notification" onClick={dismissAlert}>
          ×
        </button>
      </section>
    )
  );
}

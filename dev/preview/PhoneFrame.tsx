import { format } from 'date-fns';
import { useEffect, useState, type ReactElement } from 'react';

import { browserSystem } from '../browser/browserSystem';

const CLOCK_INTERVAL_MS = 1000;

interface PhoneFrameProps {
  appUrl: string;
}

function formatCurrentTime(): string {
  return format(new Date(), browserSystem.getLocaleSettings().uses24HourClock ? 'HH:mm' : 'h:mm');
}

/** Runs the app in an iframe, so that `Modal` and `useWindowDimensions` see a phone-sized window. */
export function PhoneFrame({ appUrl }: PhoneFrameProps): ReactElement {
  const [currentTime, setCurrentTime] = useState(formatCurrentTime);

  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(formatCurrentTime()), CLOCK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <main className="phone">
      <iframe title="Fondly" src={appUrl} />
      <div className="status-bar" aria-hidden>
        <span>{currentTime}</span>
        <span className="camera-cutout" />
        <svg width="54" height="13" fill="currentColor">
          <path d="M0 8h3v4H0zm5-2h3v6H5zm5-3h3v9h-3zm5-2h3v11h-3z" />
          <rect x="26" y="0.5" width="24" height="12" rx="4" />
          <rect x="51" y="4.5" width="2" height="4" rx="1" />
        </svg>
      </div>
      <div className="home-indicator" />
    </main>
  );
}

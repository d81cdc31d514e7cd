import { useState, type ReactElement } from 'react';

import type { JournalName } from '../journals/seedJournal';
import { DevPanel } from './DevPanel';
import { PhoneFrame } from './PhoneFrame';
import { buildFramedAppUrl } from './previewUrl';
import './workspace.css';

interface WorkspaceProps {
  initialJournalName: JournalName | undefined;
}

/** The wide-window layout: the app in a phone frame, with the dev panel beside it. */
export function Workspace({ initialJournalName }: WorkspaceProps): ReactElement {
  const [launch, setLaunch] = useState({ index: 0, journalName: initialJournalName });
  return (
    <div className="workspace">
      <PhoneFrame key={launch.index} appUrl={buildFramedAppUrl(launch.journalName)} />
      <DevPanel onRestart={(journalName) => setLaunch({ index: launch.index + 1, journalName })} />
    </div>
  );
}

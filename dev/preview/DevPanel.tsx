import type { ReactElement } from 'react';

import type { PermissionStatus } from '../browser/devSettings';
import type { JournalName } from '../journals/seedJournal';
import { PendingAlertList } from './PendingAlertList';
import { corruptStoredJournal } from './previewJournal';
import { SettingSelect } from './SettingSelect';

const PERMISSION_OPTIONS: Record<string, PermissionStatus> = {
  'Not asked': 'undetermined',
  Allowed: 'granted',
  Refused: 'denied',
};

interface DevPanelProps {
  /** Keeps the stored journal unless `journalName` is given. */
  onRestart: (journalName?: JournalName) => void;
}

export function DevPanel({ onRestart }: DevPanelProps): ReactElement {
  async function restartWithCorruptJournal(): Promise<void> {
    await corruptStoredJournal();
    onRestart();
  }

  return (
    <aside className="dev-panel" aria-label="Dev panel">
      <div>
        <h1>Fondly preview</h1>
        <p>A simulated phone. Changes stay in this browser.</p>
      </div>
      <section>
        <h2>Journal</h2>
        <div className="panel-row">
          <span>Replace with</span>
          <button onClick={() => onRestart('empty')}>Empty</button>
          <button onClick={() => onRestart('sample')}>Sample</button>
          <button onClick={() => onRestart('large')}>Large</button>
        </div>
        <div className="panel-row">
          <span>App</span>
          <button onClick={() => onRestart()}>Restart</button>
          <button onClick={restartWithCorruptJournal}>Damage storage</button>
        </div>
      </section>
      <section>
        <h2>Device</h2>
        <SettingSelect
          label="Film search"
          name="filmSourceMode"
          options={{
            Online: 'online',
            Offline: 'offline',
            Timeout: 'timeout',
            Refused: 'refused',
            'No results': 'empty',
          }}
        />
        <SettingSelect label="Storage" name="storageLevel" options={{ Normal: 'normal', Low: 'low', Full: 'full' }} />
        <SettingSelect label="Text size" name="fontScale" options={{ '100%': 1, '135%': 1.35, '200%': 2 }} />
        <SettingSelect label="Passcode" name="hasScreenLock" options={{ Set: true, 'Not set': false }} />
      </section>
      <section>
        <h2>Permissions</h2>
        <SettingSelect label="Notifications" name="notificationPermission" options={PERMISSION_OPTIONS} />
        <SettingSelect label="Contacts" name="contactsPermission" options={PERMISSION_OPTIONS} />
        <SettingSelect label="Photo library" name="photoLibraryPermission" options={PERMISSION_OPTIONS} />
      </section>
      <section>
        <h2>Pending notifications</h2>
        <PendingAlertList />
      </section>
    </aside>
  );
}

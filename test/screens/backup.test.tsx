import { screen } from '@testing-library/react-native';

import { waitForAlertSync } from '../support/alerts';
import { createDependenciesWithFiles, FULL_JOURNAL } from '../support/backup';
import { chooseArchive, countStoredMoments } from '../support/backupInteractions';
import { blockStorageWrites } from '../support/blockedStorage';
import { buildMoment } from '../support/builders';
import { createDeferred } from '../support/deferred';
import { createDevice, readStoredJournal } from '../support/device';
import { advanceTime, launchAppOn, pressButton, pressControl } from '../support/renderApp';

async function openProfile(content = FULL_JOURNAL) {
  const device = await createDependenciesWithFiles(content);
  await launchAppOn(device);
  await pressControl('tab', 'Profile');
  return device;
}

async function startExport() {
  await pressButton(/^Export backup/);
  await pressButton('Create backup');
}

/** Blocks the opening of every file for writing. Returns the function that unblocks it. */
function blockFileWriters({ files }) {
  const { openWriter } = files;
  const openDelay = createDeferred<void>();
  files.openWriter = (path) => openDelay.promise.then(() => openWriter(path));
  return openDelay.resolve;
}

async function listAlertTargetIds(device) {
  await waitForAlertSync();
  return [...new Set((await device.notifications.listPendingAlerts()).map((alert) => alert.target.id))];
}

describe('export', () => {
  it('shares a dated archive', async () => {
    const device = await openProfile();

    await startExport();

    expect(device.sharing.sharedFiles).toEqual([
      { path: 'temp/export/Fondly-backup-2027-01-09.zip', mimeType: 'application/zip' },
    ]);
  });

  it('asks whether the archive was saved before recording the date', async () => {
    const device = await openProfile();

    await startExport();

    expect(screen.getByText('Did you save the file?')).toBeOnTheScreen();
    expect((await readStoredJournal(device)).settings.lastBackupAt).toBeUndefined();
  });

  it('replaces the backup reminder with the date once the user confirms', async () => {
    await openProfile({ moments: [buildMoment()], settings: { firstUnexportedChangeAt: '2026-12-01T10:00:00Z' } });
    await pressButton('Back up now');
    await pressButton('Create backup');

    await pressButton('Yes, it’s saved');

    expect(screen.getByText('Last exported Jan 9')).toBeOnTheScreen();
    expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen();
  });

  it('reports a missing file', async () => {
    const device = await openProfile();
    await device.files.deleteFile('data/media/photos/a.jpg');

    await startExport();

    expect(screen.getByText('1 file is missing')).toBeOnTheScreen();
  });

  it('shows progress while it runs', async () => {
    const device = await openProfile();
    blockFileWriters(device);

    await startExport();

    expect(screen.getByRole('progressbar', { name: 'Exporting' })).toBeOnTheScreen();
  });

  it('keeps the screen awake while it runs', async () => {
    const device = await openProfile();
    blockFileWriters(device);

    await startExport();

    expect(device.system.isKeepAwakeEnabled).toBe(true);
  });

  it('shares nothing and shows no error after Cancel', async () => {
    const device = await openProfile();
    const unblock = blockFileWriters(device);
    await startExport();

    await pressButton('Cancel');
    unblock();
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
    expect(device.sharing.sharedFiles).toEqual([]);
    expect(device.dialogs.requests).toEqual([]);
  });

  it('asks before going back stops it', async () => {
    const device = await openProfile();
    blockFileWriters(device);
    device.dialogs.isConfirmed = false;
    await startExport();

    await pressButton('Back');

    expect(device.dialogs.requests).toMatchObject([{ title: 'Stop exporting?' }]);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('closes no other screen when the date is stored after the user went back', async () => {
    const device = await openProfile();
    await pressButton('Privacy');
    await startExport();
    const unblock = blockStorageWrites(device);
    await pressButton('Yes, it’s saved');
    await pressButton('Back');

    unblock();
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('shows the backup’s date', async () => {
    await chooseArchive(await openProfile());

    expect(screen.getByText('Backup from Jan 9, 2027')).toBeOnTheScreen();
  });

  it('shows the backup’s counts beside the current ones', async () => {
    await chooseArchive(await openProfile());

    expect(screen.getByLabelText('Moments: 2 in the backup, 3 on this phone')).toBeOnTheScreen();
  });

  it('keeps the journal when the user declines to replace it', async () => {
    const device = await openProfile();
    device.dialogs.isConfirmed = false;
    await chooseArchive(device);

    await pressButton('Import');

    expect(device.dialogs.requests).toMatchObject([{ title: 'Replace your journal?' }]);
    expect(await countStoredMoments(device)).toBe(3);
  });

  it('rebuilds the alerts from the imported journal', async () => {
    const device = await openProfile();
    expect(await listAlertTargetIds(device)).toContain('ramen');
    await chooseArchive(device);

    await pressButton('Import');

    expect(await listAlertTargetIds(device)).toEqual(['sam']);
  });

  it('deletes its copy of the archive when the user leaves', async () => {
    const device = await openProfile();
    await chooseArchive(device);

    await pressButton('Back');

    expect(await device.files.listFiles('temp')).toEqual([]);
  });
});

describe('storage', () => {
  it('shows the size of each kind', async () => {
    const device = await openProfile();
    await device.files.writeFile('data/media/reels/reel.mp4', new Uint8Array(2_500_000));

    await pressButton(/^Storage used/);

    expect(screen.getByText('2.5 MB')).toBeOnTheScreen();
    expect(screen.getByText('64 GB free on this phone')).toBeOnTheScreen();
  });

  it('clears temporary files on request', async () => {
    const device = await openProfile();
    await device.files.writeFile('temp/export/backup.zip', new Uint8Array(2_500_000));
    await pressButton(/^Storage used/);

    await pressButton('Clear temporary files');

    expect(screen.getByText('1 KB used')).toBeOnTheScreen();
  });

  it('offers a retry when it cannot be measured', async () => {
    const device = await openProfile();
    jest.spyOn(device.files, 'getDirectoryByteCount').mockRejectedValueOnce(new Error('EIO'));
    await pressButton(/^Storage used/);

    await pressButton('Try again');

    expect(screen.getByText('1 KB used')).toBeOnTheScreen();
  });

  it('cleans up a few seconds after launch', async () => {
    const device = await createDevice(FULL_JOURNAL);
    device.files.entries.set('temp/export/old.zip', { bytes: new Uint8Array(), modifiedAtMs: 0 });
    await launchAppOn(device);

    await advanceTime(5000);

    expect(await device.files.listFiles('temp')).toEqual([]);
  });
});

describe('Erase everything', () => {
  it('leads to the empty Timeline', async () => {
    await openProfile();

    await pressButton('Erase everything');

    expect(screen.getByText('No moments yet')).toBeOnTheScreen();
  });

  it('cancels the pending alerts', async () => {
    const device = await openProfile();
    expect(await listAlertTargetIds(device)).toContain('ramen');

    await pressButton('Erase everything');

    expect(await listAlertTargetIds(device)).toEqual([]);
  });

  it('erases nothing without confirmation', async () => {
    const device = await openProfile();
    device.dialogs.isConfirmed = false;

    await pressButton('Erase everything');

    expect(await countStoredMoments(device)).toBe(3);
  });
});

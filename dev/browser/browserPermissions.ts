import { browserDialogs } from './browserDialogs';
import type { PermissionName, PermissionStatus } from './devSettings';
import { devSettingsStore } from './devSettingsStore';

const PROMPT_TITLES: Record<PermissionName, string> = {
  notificationPermission: 'Allow Fondly to send you notifications?',
  contactsPermission: 'Allow Fondly to access your contacts?',
  photoLibraryPermission: 'Allow Fondly to add to your photos?',
};

/** Prompts only while the permission is `undetermined`, as a phone does. */
export async function requestPermission(permissionName: PermissionName): Promise<PermissionStatus> {
  if (devSettingsStore.getState()[permissionName] === 'undetermined') {
    const isGranted = await browserDialogs.requestConfirmation({
      title: PROMPT_TITLES[permissionName],
      confirmLabel: 'Allow',
      cancelLabel: 'Don’t allow',
    });
    devSettingsStore.setState({ [permissionName]: isGranted ? 'granted' : 'denied' });
  }
  return devSettingsStore.getState()[permissionName];
}

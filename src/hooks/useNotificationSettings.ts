import type { NotificationSettingsProps } from '../components/plan/NotificationSettings';
import { useDependencies } from '../contexts/DependenciesContext';
import { useAsyncAction } from './useAsyncAction';
import { useSettings } from './useSettings';

export function useNotificationSettings(): NotificationSettingsProps {
  const { openExactAlarmSettings } = useDependencies().notifications;
  const [settings, saveSettings] = useSettings();
  const [openSettings] = useAsyncAction('Couldn’t open Settings', async () => openExactAlarmSettings?.());
  return { settings, onChange: saveSettings, onOpenExactAlarmSettings: openExactAlarmSettings && openSettings };
}

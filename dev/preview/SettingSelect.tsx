import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DevSettings } from '../browser/devSettings';
import { devSettingsStore } from '../browser/devSettingsStore';

interface SettingSelectProps<Name extends keyof DevSettings> {
  label: string;
  name: Name;
  /** Values by option label. */
  options: Record<string, DevSettings[Name]>;
}

export function SettingSelect<Name extends keyof DevSettings>(props: SettingSelectProps<Name>): ReactElement {
  const { label, name, options } = props;
  const value = useStore(devSettingsStore, (settings) => settings[name]);
  const optionLabels = Object.keys(options);
  return (
    <div className="panel-row">
      <label htmlFor={name}>{label}</label>
      <select
        id={name}
        value={optionLabels.find((optionLabel) => options[optionLabel] === value)}
        onChange={(event) => devSettingsStore.setState({ [name]: options[event.target.value] })}
      >
        {optionLabels.map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </div>
  );
}

import type { ReactElement } from 'react';

interface NumberSelectProps {
  label: string;
  value: number;
  min: number;
  /** Inclusive. */
  max: number;
  formatOption: (value: number) => string;
  onChange: (value: number) => void;
}

export function NumberSelect({ label, value, min, max, formatOption, onChange }: NumberSelectProps): ReactElement {
  const options = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  return (
    <select aria-label={label} value={value} onChange={(event) => onChange(Number(event.target.value))}>
      {options.map((option) => (
        <option key={option} value={option}>
          {formatOption(option)}
        </option>
      ))}
    </select>
  );
}

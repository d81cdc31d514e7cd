import { useState, type ReactElement } from 'react';

import type { DateTimePickerProps } from '../../../src/types/adapters/system';
import { CalendarInput } from './CalendarInput';
import { SystemSheet } from './SystemSheet';
import { TimeInput } from './TimeInput';
import './pickers.css';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, locale, onConfirm, onDismiss } = props;
  const [selectedValue, setSelectedValue] = useState(value);
  const Input = mode === 'date' ? CalendarInput : TimeInput;
  return (
    <SystemSheet title={title} onConfirm={() => onConfirm(selectedValue)} onDismiss={onDismiss}>
      <Input value={selectedValue} locale={locale} onChange={setSelectedValue} />
    </SystemSheet>
  );
}

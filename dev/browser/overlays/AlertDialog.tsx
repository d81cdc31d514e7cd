import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { DialogMessage } from '../../../src/types/adapters/system';

interface AlertDialogProps extends DialogMessage {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onClose: (isConfirmed: boolean) => void;
}

export function AlertDialog(props: AlertDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onClose } = props;
  return (
    <Modal transparent aria-label="System alert" onRequestClose={() => onClose(false)}>
      <div className="backdrop" />
      <div className="system-ui alert" role="alertdialog" aria-label={title}>
        <h2>{title}</h2>
        {message && <p>{message}</p>}
        <div className="alert-actions">
          {cancelLabel && <button onClick={() => onClose(false)}>{cancelLabel}</button>}
          <button className={isDestructive ? 'destructive' : 'primary'} onClick={() => onClose(true)}>
            {confirmLabel}
          </button>
        </div>
      </div>
    </Modal>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface SystemSheetProps {
  title: string;
  children: ReactNode;
  /** Adds a "Done" button. */
  onConfirm?: () => void;
  onDismiss: () => void;
}

/** A `Modal`, so that it stacks above the app's own and takes over their focus trap. */
export function SystemSheet({ title, children, onConfirm, onDismiss }: SystemSheetProps): ReactElement {
  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <div className="backdrop" onClick={() => onDismiss()} />
      <div className="system-ui sheet">
        <div className="sheet-header">
          <button onClick={() => onDismiss()}>Cancel</button>
          <h2>{title}</h2>
          {onConfirm && (
            <button onClick={onConfirm}>
              <strong>Done</strong>
            </button>
          )}
        </div>
        {children}
      </div>
    </Modal>
  );
}

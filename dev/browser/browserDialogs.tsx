import type { Dialogs } from '../../src/types/adapters/system';
import { AlertDialog } from './overlays/AlertDialog';
import { presentOverlay } from './overlays/overlayQueue';

export const browserDialogs: Dialogs = {
  async showMessage(request) {
    await presentOverlay<boolean>((close) => <AlertDialog {...request} confirmLabel="OK" onClose={close} />);
  },
  requestConfirmation: (request) => presentOverlay((close) => <AlertDialog {...request} onClose={close} />),
};

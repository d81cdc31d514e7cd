import { Alert } from 'react-native';

import type { ConfirmationRequest, DialogMessage, Dialogs } from '../types/adapters/system';

// Android calls `onDismiss`, and no `onPress`, after Back, a tap outside, or replacement by another dialog.

function showMessage({ title, message }: DialogMessage): Promise<void> {
  return new Promise((resolve) => {
    Alert.alert(title, message, [{ text: 'OK', onPress: () => resolve() }], { cancelable: true, onDismiss: resolve });
  });
}

function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = request;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export function createDeviceDialogs(): Dialogs {
  return { showMessage, requestConfirmation };
}

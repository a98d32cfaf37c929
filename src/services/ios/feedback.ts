import { Alert } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Clipboard, Dialogs, Haptics } from '../feedback';
import { SystemClipboard } from './deferred/clipboard';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const dialogs: Dialogs = {
  alert: ({ title, message }) =>
    new Promise((resolve) => {
      Alert.alert(title, message, [{ text: 'OK', onPress: () => resolve() }]);
    }),

  confirm: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = false }) =>
    new Promise((resolve) => {
      Alert.alert(title, message, [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ]);
    }),
};

export const clipboard: Clipboard = {
  setText: (text) => SystemClipboard.setString(text),
};

export const haptics: Haptics = {
  play: (type) => trigger(FEEDBACK_TYPES[type]),
};

import { Alert, Share } from 'react-native';

import type { DialogService } from './services';

export const nativeDialogs: DialogService = {
  confirm: ({ title, message, confirmLabel }) =>
    new Promise((resolve) => {
      const buttons = [
        { text: 'Cancel', style: 'cancel' as const, onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive' as const, onPress: () => resolve(true) },
      ];
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
    }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};

import { Linking } from 'react-native';

/** react-native-web has no `Linking.openSettings`, and a page cannot open its site settings. */
export function installSystemSettings(): void {
  Linking.openSettings = async () => {
    window.alert('A phone opens its settings here. Use the browser’s site settings instead.');
  };
}

import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/**
 * Feeds connectivity and the foreground state to react-query's managers, which are the app's only
 * source for both.
 */
export function observeDeviceState(apiUrl: string): void {
  // "Online" means that the API answers. The default probes a Google server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Each value is null while it is unknown.
      setOnline(isConnected !== false && isInternetReachable !== false);
    }),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setFocused(appState === 'active');
    });
    return () => subscription.remove();
  });
}

import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/**
 * Feeds connectivity and the foreground state to react-query's managers, which are the app's only
 * source for both.
 */
export function observeDeviceState(apiUrl: string): void {
  observeConnectivity(apiUrl);
  observeForeground();
}

/** "Online" means that the API answers. NetInfo's default probes a Google server. */
function observeConnectivity(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityTest: recordProbeResponse,
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Each value is null while it is unknown.
      setOnline(isConnected !== false && isInternetReachable !== false);
    }),
  );
}

/**
 * On Android a network event carries the system's own reachability, and NetInfo reports the probe
 * that follows only if its result differs from the previous probe's.
 */
async function recordProbeResponse(response: Response): Promise<boolean> {
  const isReachable = response.status === 204;
  onlineManager.setOnline(isReachable);
  return isReachable;
}

function observeForeground(): void {
  focusManager.setEventListener((setFocused) => {
    // iOS can mount the app while it launches it for the background task.
    setFocused(AppState.currentState !== 'background');

    const subscription = AppState.addEventListener('change', (appState) => {
      setFocused(appState === 'active');
      if (appState === 'active') {
        // iOS reports no network change to an app in the background.
        void NetInfo.refresh();
      }
    });
    return () => subscription.remove();
  });
}

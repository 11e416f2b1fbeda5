import { AccessibilityInfo } from 'react-native';

/** Adds the method that react-native-web lacks. A browser announces live regions by itself. */
export function installAccessibilityInfo(): void {
  AccessibilityInfo.announceForAccessibilityWithOptions = () => undefined;
}

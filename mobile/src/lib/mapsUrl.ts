import type { PlatformOSType } from 'react-native';

import type { Position } from './position';

/** The link that shows a labelled pin in the platform's maps app. */
export function buildMapsUrl(position: Position, label: string, platform: PlatformOSType): string {
  const coordinates = `${position.lat},${position.lng}`;
  // Parentheses delimit the label of a geo: link, and encodeURIComponent leaves them as they are.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  return platform === 'android'
    ? `geo:${coordinates}?q=${coordinates}(${encodedLabel})`
    : `https://maps.apple.com/?ll=${coordinates}&q=${encodedLabel}`;
}

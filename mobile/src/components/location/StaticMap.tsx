import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import type { Position } from '../../lib/position';

export const STREET_SPAN_KM = 1;
export const CITY_SPAN_KM = 5;

interface StaticMapProps {
  pin: Position;
  spanKm: number;
}

/** A map that leaves every gesture to its parent. It renders nothing on a device without maps. */
export function StaticMap({ pin, spanKm }: StaticMapProps): React.JSX.Element | null {
  const { PinMap } = useDependencies();
  if (!PinMap) {
    return null;
  }
  return (
    <View aria-hidden style={styles.frame}>
      <PinMap centre={pin} spanKm={spanKm} pin={pin} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 150, pointerEvents: 'none' },
});

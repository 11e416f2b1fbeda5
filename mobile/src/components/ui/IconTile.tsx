import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import type { IconName, ToneName } from '../../theme';
import { Icon } from './Icon';

export const ICON_TILE_SIZE = 38;

interface IconTileProps {
  icon: IconName;
  tone?: ToneName;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = ICON_TILE_SIZE,
}: IconTileProps): React.JSX.Element {
  const backgroundColor = useColors().tones[tone].background;
  const shapeStyle = { width: size, height: size, borderRadius: size * 0.3, backgroundColor };
  return (
    <View style={[styles.tile, shapeStyle]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

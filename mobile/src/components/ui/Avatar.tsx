import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { getInitials, selectByHash } from '../../lib/text';
import { FONT_FAMILIES } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const MONOGRAM_TONES = ['accent', 'info', 'warning', 'danger', 'success'] as const;

interface AvatarProps {
  /** Undefined, as for a deleted user, shows a neutral silhouette. */
  name: string | undefined;
  /** People are circles, and companies are rounded squares. */
  shape?: 'circle' | 'square';
  size?: number;
  /** A photo or logo. The monogram shows until it loads, and when it fails to load. */
  source?: ImageSource;
}

export function Avatar({
  name = '',
  shape = 'circle',
  size = 44,
  source,
}: AvatarProps): React.JSX.Element {
  const colors = useColors();
  const initials = getInitials(name);
  const tone = initials === '' ? 'neutral' : selectByHash(MONOGRAM_TONES, name);
  const shapeStyle = {
    width: size,
    height: size,
    borderRadius: shape === 'circle' ? size / 2 : size * 0.28,
    backgroundColor: colors.tones[tone].background,
  };
  const fontStyle = { fontSize: size * 0.35, lineHeight: size * 0.5 };

  return (
    <View aria-hidden style={[styles.avatar, shapeStyle]}>
      {initials === '' ? (
        <Icon name="person" size={size * 0.45} color={tone} />
      ) : (
        <Text allowFontScaling={false} color={tone} style={[styles.initials, fontStyle]}>
          {initials}
        </Text>
      )}
      {source && (
        <Image source={source} recyclingKey={source.uri} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { fontFamily: FONT_FAMILIES.bold },
});

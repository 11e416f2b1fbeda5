import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '../../hooks/useColors';
import { getForegroundColor, type ForegroundName, type IconName } from '../../theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundName;
}

/** A decorative glyph. Screen readers skip it, so its control or a text beside it has the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): React.JSX.Element {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={getForegroundColor(colors, color)} />;
}

/** Marks a row or card that opens another screen. */
export function Chevron(): React.JSX.Element {
  return <Icon name="chevron-forward" size={18} color="textMuted" />;
}

function isIconName(name: string): name is IconName {
  return name in Ionicons.glyphMap;
}

/** Returns the outline variant of `name`, or `name` when it has none. */
export function getOutlineIcon(name: IconName): IconName {
  const outlineName = `${name}-outline`;
  return isIconName(outlineName) ? outlineName : name;
}

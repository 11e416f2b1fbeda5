import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useColors';

interface DividerProps {
  /** The distance from the leading edge, in points. */
  inset?: number;
}

export function Divider({ inset = 0 }: DividerProps): React.JSX.Element {
  const styles = useStyles();
  return <View style={[styles.divider, { marginLeft: inset }]} />;
}

const useStyles = createStylesHook((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));

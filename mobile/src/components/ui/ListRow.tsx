import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEIGHT, SPACING, type IconName, type ToneName } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Chevron } from './Icon';
import { ICON_TILE_SIZE, IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TITLE_INSET = SPACING.card + ICON_TILE_SIZE + SPACING.md;

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The tone of the icon tile. `danger` also colors the title. */
  tone?: ToneName;
  /** Shown in place of an icon tile, for example an Avatar. */
  leading?: ReactNode;
  /** The default is a chevron for a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'accent',
  leading,
  onPress,
  trailing = onPress && <Chevron />,
}: ListRowProps): React.JSX.Element {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={styles.row}>
        {content}
      </Touchable>
    );
  }
  return <View style={styles.row}>{content}</View>;
}

/** A card of ListRows with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }): React.JSX.Element {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={TITLE_INSET} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: HEIGHT.control,
    paddingHorizontal: SPACING.card,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { RADIUS, SPACING, type IconName, type ToneName } from '../../theme';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Screen, ScreenFooter, ScreenScrollView } from './Screen';
import { Text } from './Text';

interface ResultScreenProps {
  title: string;
  /** Says what happens next. */
  message: string;
  tone?: ToneName;
  icon?: IconName;
  primaryAction: Action;
  secondaryAction?: Action;
  /** Shown under the message, for example a summary of what was sent. */
  children?: ReactNode;
}

/** A full-screen outcome with the next step. The defaults show a success confirmation. */
export function ResultScreen({
  title,
  message,
  tone = 'success',
  icon = 'checkmark',
  primaryAction,
  secondaryAction,
  children,
}: ResultScreenProps): React.JSX.Element {
  const toneColors = useColors().tones[tone];
  useAnnouncement(title);

  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={[styles.outerCircle, { backgroundColor: toneColors.background }]}>
          <Animated.View
            entering={ZoomIn}
            style={[styles.innerCircle, { backgroundColor: toneColors.foreground }]}
          >
            <Icon name={icon} size={40} color="onAccent" />
          </Animated.View>
        </View>
        <View style={styles.texts}>
          <Text role="heading" variant="display" isCentered>
            {title}
          </Text>
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        </View>
        {children}
      </ScreenScrollView>
      <ScreenFooter>
        <Button {...primaryAction} />
        {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.xl, paddingTop: SPACING.xl },
  outerCircle: {
    alignSelf: 'center',
    width: 108,
    height: 108,
    padding: SPACING.lg,
    borderRadius: RADIUS.round,
  },
  innerCircle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  texts: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});

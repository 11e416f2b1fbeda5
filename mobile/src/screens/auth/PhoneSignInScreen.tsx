import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LegalNotice } from '../../components/auth/LegalNotice';
import { Wordmark } from '../../components/auth/Wordmark';
import { AppLanguageSheet, LOCALE_NAMES } from '../../components/settings/AppLanguageSheet';
import { Banner, Chip, Screen, Text } from '../../components/ui';
import { useSessionStore } from '../../context/SessionContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { getPendingPhone } from '../../stores/signInStore';
import { OVERLAY_COLORS, SPACING } from '../../theme';
import { PhoneForm } from './PhoneForm';

/** The space under the caret for an error and the button. */
const KEYBOARD_CLEARANCE = 170;
/** Keeps the dark status bar readable where a low window crops the sky out of the illustration. */
const STATUS_BAR_GRADIENT = [
  OVERLAY_COLORS.lightTranslucent,
  OVERLAY_COLORS.lightTransparent,
] as const;

export function PhoneSignInScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const isFocused = useIsFocused();
  const paddingBottom = useBottomInset() + SPACING.xl;
  const gradientHeight = useSafeAreaInsets().top * 2;
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);
  const languageSheet = useSheet();

  // Resumes a sign-in that a restart interrupted.
  useEffect(() => {
    const phone = getPendingPhone();
    if (phone) {
      navigation.navigate('SignInCode', { phone });
    }
  }, [navigation]);

  return (
    <Screen isEdgeToEdge>
      {isFocused && <StatusBar style="dark" />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Image
          source={require('../../../assets/sign-in.webp')}
          accessibilityLabel=""
          contentPosition="bottom"
          style={styles.illustration}
        />
        <LinearGradient
          colors={STATUS_BAR_GRADIENT}
          style={[styles.gradient, { height: gradientHeight }]}
        />
        <View style={[styles.panel, { paddingBottom }]}>
          <View style={styles.brandRow}>
            <Wordmark />
            <Chip icon="globe" label={LOCALE_NAMES[locale]} onPress={languageSheet.open} />
          </View>
          <View style={styles.titles}>
            <Text role="heading" variant="display">
              {t('auth.phone.title')}
            </Text>
            <Text color="textMuted">{t('auth.phone.subtitle')}</Text>
          </View>
          {hasSessionExpired && (
            <Banner tone="info" icon="information-circle" message={t('errors.unauthenticated')} />
          )}
          <PhoneForm />
          <LegalNotice />
        </View>
      </KeyboardAwareScrollView>
      <AppLanguageSheet {...languageSheet.sheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  illustration: { flexGrow: 1, minHeight: 112, maxHeight: 450 },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0 },
  panel: { gap: SPACING.lg, padding: SPACING.screen },
  brandRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  titles: { gap: SPACING.sm, marginTop: -SPACING.xs },
});

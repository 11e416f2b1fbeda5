import { useIsFocused } from '@react-navigation/native';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { PinMapProps } from '../../dependencies';
import { useLocale } from '../../hooks/useLocale';
import { getCityName, type City } from '../../lib/cities';
import { isNearCity, MAX_CITY_DISTANCE_KM, type Position } from '../../lib/position';
import { Button, FieldError, Screen, ScreenFooter, StackHeader, Text } from '../ui';
import { CITY_SPAN_KM, STREET_SPAN_KM } from './StaticMap';

interface MapPointPickerProps {
  PinMap: ComponentType<PinMapProps>;
  city: City;
  initialPin: Position | null;
  onConfirm: (pin: Position) => void;
  onClose: () => void;
}

/** A full-screen modal, because a bottom sheet would take the map's drag gesture. */
export function MapPointPicker({
  PinMap,
  city,
  initialPin,
  onConfirm,
  onClose,
}: MapPointPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();
  const isMotionReduced = useReducedMotion();
  // A native modal would cover a screen that a notification or a link opens.
  const isFocused = useIsFocused();
  const [pin, setPin] = useState(initialPin);
  const isTooFar = pin !== null && !isNearCity(pin, city);

  return (
    <Modal
      aria-label={t('location.point.title')}
      visible={isFocused}
      animationType={isMotionReduced ? 'none' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen>
        <StackHeader
          title={t('location.point.title')}
          details={[getCityName(city.id, locale)]}
          navigationIcon="close"
          onNavigationPress={onClose}
        />
        <View role="group" aria-label={t('location.map.label')} style={styles.map}>
          <PinMap
            centre={initialPin ?? city}
            spanKm={initialPin ? STREET_SPAN_KM : CITY_SPAN_KM}
            pin={pin}
            onPinChange={setPin}
          />
        </View>
        <ScreenFooter>
          {isTooFar ? (
            <FieldError
              message={t('location.point.tooFar', { distanceKm: MAX_CITY_DISTANCE_KM })}
            />
          ) : (
            <Text variant="caption" color="textMuted" isCentered>
              {t('location.point.instruction')}
            </Text>
          )}
          <Button
            label={t('location.point.confirm')}
            isDisabled={!pin || isTooFar}
            onPress={() => pin && onConfirm(pin)}
          />
        </ScreenFooter>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});

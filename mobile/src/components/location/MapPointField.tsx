import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { CityId } from '../../api/schema';
import { useDependencies } from '../../context/DependenciesContext';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { findCity } from '../../lib/cities';
import { formatDistance } from '../../lib/numberFormat';
import { computeDistanceKm, isNearCity, type Position } from '../../lib/position';
import { SPACING } from '../../theme';
import { Card, Chip, ChipGroup, Field, ListRow, TextLink, type FieldProps } from '../ui';
import { MapPointPicker } from './MapPointPicker';
import { StaticMap, STREET_SPAN_KM } from './StaticMap';

interface MapPointFieldProps extends Pick<FieldProps, 'error' | 'ref'> {
  cityId: CityId;
  value: Position | null;
  onChange: (point: Position | null) => void;
}

/** Takes a point from the device's position or, where the device has one, from the map. */
export function MapPointField({
  cityId,
  value,
  onChange,
  ...fieldProps
}: MapPointFieldProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { PinMap } = useDependencies();
  const { permission, isLocating, requestPosition } = useDeviceLocation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const city = findCity(cityId);
  if (!city) {
    return null;
  }

  async function selectDevicePosition(): Promise<void> {
    const position = await requestPosition();
    if (position) {
      onChange(position);
    }
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmPin(pin: Position): void {
    setIsPickerOpen(false);
    onChange(pin);
  }

  return (
    <Field
      {...fieldProps}
      label={t('location.point.label')}
      hint={t(permission === 'blocked' ? 'location.blocked' : 'location.point.hint')}
    >
      {value && (
        <Card isPadded={false} style={styles.mapCard}>
          <StaticMap pin={value} spanKm={STREET_SPAN_KM} />
          <ListRow
            title={t('location.point.marked')}
            subtitle={t('location.point.fromCentre', {
              distance: formatDistance(computeDistanceKm(city, value), t),
            })}
            trailing={
              <TextLink
                label={t('common.remove')}
                accessibilityLabel={t('location.point.remove')}
                onPress={() => onChange(null)}
              />
            }
          />
        </Card>
      )}
      <ChipGroup>
        {PinMap && <Chip icon="map" label={t('location.point.choose')} onPress={openPicker} />}
        <Chip
          icon="navigate"
          label={t(isLocating ? 'location.locating' : 'location.useMyLocation')}
          isDisabled={isLocating}
          onPress={() => void selectDevicePosition()}
        />
      </ChipGroup>
      {PinMap && isPickerOpen && (
        <MapPointPicker
          PinMap={PinMap}
          city={city}
          initialPin={value && isNearCity(value, city) ? value : null}
          onConfirm={confirmPin}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  mapCard: { marginBottom: SPACING.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radiusKmValues, type RadiusKm } from '../../api/schema';
import type { PermissionState } from '../../dependencies';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { formatDistance } from '../../lib/numberFormat';
import { SPACING } from '../../theme';
import { ChipGroup, Field, SingleSelectChips, Text, TextLink } from '../ui';

const ACTION_KEY_BY_PERMISSION = {
  requestable: 'location.allow',
  blocked: 'common.openSettings',
  granted: 'common.retry',
} as const satisfies Record<PermissionState, string>;

interface RadiusFieldProps {
  value: RadiusKm | null;
  onChange: (radiusKm: RadiusKm | null) => void;
}

/** Disabled, with a note, until the device position is known. A second tap clears the radius. */
export function RadiusField({ value, onChange }: RadiusFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const { permission, position, isLocating, requestPosition } = useDeviceLocation();
  const options = radiusKmValues.map((radiusKm) => ({
    value: radiusKm,
    label: formatDistance(radiusKm, t),
  }));

  return (
    <Field label={t('search.filters.radius')}>
      <ChipGroup role="radiogroup" label={t('search.filters.radius')}>
        <SingleSelectChips
          options={options}
          value={position && value}
          isDisabled={!position}
          onChange={(radiusKm) => onChange(radiusKm === value ? null : radiusKm)}
        />
      </ChipGroup>
      {!position && (
        <View style={styles.note}>
          <Text variant="caption" color="textMuted" style={styles.noteText}>
            {t('search.filters.radiusNote')}
          </Text>
          <TextLink
            size="small"
            label={t(isLocating ? 'location.locating' : ACTION_KEY_BY_PERMISSION[permission])}
            isDisabled={isLocating}
            onPress={() => void requestPosition()}
          />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.xs },
  noteText: { flexShrink: 1 },
});

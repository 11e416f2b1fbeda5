import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CityId } from '../../api/schema';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { getCityName } from '../../lib/cities';
import { findNearestCity } from '../../lib/position';
import { SPACING } from '../../theme';
import { Banner, Button, Chip, Sheet, Text } from '../ui';

interface LocationChipProps {
  profileCityId: CityId | undefined;
  onChangeCity: () => void;
}

/** Names where distances start. Its sheet explains the permission before the system asks for it. */
export function LocationChip({
  profileCityId,
  onChangeCity,
}: LocationChipProps): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();
  const sheet = useSheet();
  const { permission, position, isLocating, requestPosition } = useDeviceLocation();
  const cityId = position ? findNearestCity(position)?.id : profileCityId;
  const label = cityId ? getCityName(cityId, locale) : t('location.nearMe');
  const fallbackOrigin = profileCityId ? 'profile' : 'none';
  const locateLabel = t(position ? 'location.update' : 'location.useMyLocation');

  async function locateDevice(): Promise<void> {
    if (await requestPosition()) {
      sheet.close();
    }
  }

  function changeCity(): void {
    sheet.close();
    onChangeCity();
  }

  return (
    <View style={styles.chip}>
      <Chip
        icon={position ? 'navigate' : 'location'}
        label={label}
        accessibilityLabel={cityId ? t('location.current', { city: label }) : t('location.title')}
        isSelected={position !== null}
        onPress={sheet.open}
      />
      <Sheet {...sheet.sheetProps} title={t('location.sheetTitle')}>
        <Text color="textMuted">
          {t(`location.origin.${position ? 'device' : fallbackOrigin}`, { city: label })}
        </Text>
        {permission === 'blocked' && (
          <Banner tone="warning" icon="alert-circle" message={t('location.blocked')} />
        )}
        <View style={styles.buttons}>
          <Button
            label={permission === 'blocked' ? t('common.openSettings') : locateLabel}
            isSubmitting={isLocating}
            onPress={() => void locateDevice()}
          />
          {!position && (
            <Button label={t('location.chooseCity')} variant="secondary" onPress={changeCity} />
          )}
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '40%' },
  buttons: { gap: SPACING.sm, marginTop: SPACING.xs },
});

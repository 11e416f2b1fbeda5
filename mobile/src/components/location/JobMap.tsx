import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import type { Job } from '../../api/schema';
import { useLocale } from '../../hooks/useLocale';
import { findCity, getCityName } from '../../lib/cities';
import { buildMapsUrl } from '../../lib/mapsUrl';
import { readPosition } from '../../lib/position';
import { showToast } from '../../stores/toastStore';
import { Card, ListRow, Text } from '../ui';
import { CITY_SPAN_KM, StaticMap, STREET_SPAN_KM } from './StaticMap';

/** The job's map point, or else its city's centre. A tap opens it in the maps app. */
export function JobMap({ job }: { job: Job }): React.JSX.Element | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const mapPoint = readPosition(job);
  const pin = mapPoint ?? findCity(job.city_id);
  if (!pin) {
    return null;
  }
  const cityName = getCityName(job.city_id, locale);
  const mapsUrl = buildMapsUrl(pin, mapPoint ? job.company.name : cityName, Platform.OS);

  function openMapsApp(): void {
    Linking.openURL(mapsUrl).catch(() => showToast(t('location.map.openFailed'), 'danger'));
  }

  return (
    <Card isPadded={false} onPress={openMapsApp}>
      <StaticMap pin={pin} spanKm={mapPoint ? STREET_SPAN_KM : CITY_SPAN_KM} />
      <ListRow
        title={[job.area, cityName].filter(Boolean).join(', ')}
        subtitle={mapPoint ? undefined : t('location.map.approximate')}
        trailing={
          <Text variant="label" color="accent">
            {t('location.map.open')}
          </Text>
        }
      />
    </Card>
  );
}

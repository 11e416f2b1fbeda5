import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CvSnapshot } from '../../api/schema';
import { useLocale } from '../../hooks/useLocale';
import { formatAgeAndCity } from '../../lib/cvFormat';
import { SPACING } from '../../theme';
import { SeekerAvatar } from '../media/Avatars';
import { Text } from '../ui';

const LAYOUT_BY_SIZE = {
  regular: { avatarSize: 52, nameVariant: 'heading', detailVariant: 'caption' },
  large: { avatarSize: 68, nameVariant: 'title', detailVariant: 'body' },
} as const;

interface CvIdentityProps {
  cv: CvSnapshot;
  size?: keyof typeof LAYOUT_BY_SIZE;
}

/** The avatar, name, age and city at the top of a CV. */
export function CvIdentity({ cv, size = 'regular' }: CvIdentityProps): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();
  const { avatarSize, nameVariant, detailVariant } = LAYOUT_BY_SIZE[size];

  return (
    <View style={styles.row}>
      <SeekerAvatar name={cv.full_name} photoKey={cv.photo_key} size={avatarSize} />
      <View style={styles.texts}>
        <Text variant={nameVariant} numberOfLines={2}>
          {cv.full_name}
        </Text>
        <Text variant={detailVariant} color="textMuted">
          {formatAgeAndCity(cv, locale, t)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});

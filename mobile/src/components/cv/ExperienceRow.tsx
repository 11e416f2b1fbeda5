import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Experience } from '../../api/schema';
import { formatExperiencePeriod } from '../../lib/cvFormat';
import { capitalizeText } from '../../lib/text';
import { SPACING } from '../../theme';
import { DetailList, IconTile, Text } from '../ui';

interface ExperienceRowProps {
  experience: Experience;
  trailing?: ReactNode;
}

export function ExperienceRow({ experience, trailing }: ExperienceRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const { title, employer } = experience;
  const period = formatExperiencePeriod(experience, t);

  return (
    <View style={styles.row}>
      <IconTile icon="briefcase-outline" />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <DetailList
          details={employer ? [employer, period] : [capitalizeText(period)]}
          isMultiline
        />
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});

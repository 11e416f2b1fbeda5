import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Experience } from '../../api/schema';
import { formatExperiencePeriod } from '../../lib/cvFormat';
import { capitalizeText } from '../../lib/text';
import { SPACING } from '../../theme';
import { IconTile, Text } from '../ui';

interface ExperienceRowProps {
  experience: Experience;
  trailing?: ReactNode;
}

export function ExperienceRow({ experience, trailing }: ExperienceRowProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <IconTile icon="briefcase-outline" />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{experience.title}</Text>
        {experience.employer ? <Text variant="caption">{experience.employer}</Text> : null}
        <Text variant="caption" color="textMuted">
          {capitalizeText(formatExperiencePeriod(experience, t))}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});

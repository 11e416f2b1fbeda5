import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Language, LanguageLevel } from '../../api/schema';
import { capitalizeText } from '../../lib/text';
import type { ToneName } from '../../theme';
import { Badge, Text } from '../ui';

const TONE_BY_LEVEL: Record<LanguageLevel, ToneName> = {
  basic: 'neutral',
  good: 'info',
  fluent: 'success',
};

export function SpokenLanguageRow({ language }: { language: Language }): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.row}>
      <Text>{t(`cv.languageName.${language.code}`)}</Text>
      <Badge
        tone={TONE_BY_LEVEL[language.level]}
        label={capitalizeText(t(`cv.level.${language.level}`))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

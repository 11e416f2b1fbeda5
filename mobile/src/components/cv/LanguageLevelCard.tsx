import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { languageLevelValues, type Language, type LanguageLevel } from '../../api/schema';
import { capitalizeText } from '../../lib/text';
import { Card, ChipGroup, IconButton, SingleSelectChips, Text } from '../ui';

interface LanguageLevelCardProps {
  language: Language;
  onLevelChange: (level: LanguageLevel) => void;
  onRemove: () => void;
}

export function LanguageLevelCard({
  language,
  onLevelChange,
  onRemove,
}: LanguageLevelCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const name = t(`cv.languageName.${language.code}`);
  const options = languageLevelValues.map((value) => ({
    value,
    label: capitalizeText(t(`cv.level.${value}`)),
  }));

  return (
    <Card>
      <View style={styles.header}>
        <Text variant="heading" style={styles.name}>
          {name}
        </Text>
        <IconButton
          icon="close"
          color="textMuted"
          label={t('common.removeItem', { name })}
          onPress={onRemove}
        />
      </View>
      <ChipGroup role="radiogroup" label={name}>
        <SingleSelectChips options={options} value={language.level} onChange={onLevelChange} />
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -10, marginRight: -10 },
  name: { flex: 1 },
});

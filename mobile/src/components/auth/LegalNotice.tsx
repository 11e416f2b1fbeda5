import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenLegalPage } from '../../hooks/usePublicPages';
import { SPACING } from '../../theme';
import { Text, TextLink } from '../ui';

/** The links are siblings of the text, since a link nested in text has no 44-point touch target. */
export function LegalNotice(): React.JSX.Element {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();

  return (
    <View style={styles.notice}>
      <Text variant="caption" color="textMuted">
        {t('privacy.notice.introduction')}
      </Text>
      <View style={styles.notice}>
        <TextLink
          size="small"
          label={t('privacy.notice.terms')}
          onPress={() => openLegalPage('terms')}
        />
        <Text variant="caption" color="textMuted">
          {t('privacy.notice.conjunction')}
        </Text>
        <TextLink
          size="small"
          label={t('privacy.notice.privacy')}
          onPress={() => openLegalPage('privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
});

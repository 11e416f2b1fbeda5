import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import {
  Icon,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  Section,
  StackHeader,
  Text,
} from '../../components/ui';
import { useOpenLegalPage } from '../../hooks/usePublicPages';
import { showErrorToast } from '../../stores/toastStore';
import { RADIUS, SPACING } from '../../theme';

const GEONAMES_URL = 'https://www.geonames.org';
const GEONAMES_LICENSE_URL = 'https://creativecommons.org/licenses/by/4.0/';

const externalLinkIcon = <Icon name="open-outline" size={18} color="textMuted" />;

function openUrl(url: string): void {
  Linking.openURL(url).catch(showErrorToast);
}

export function AboutScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();

  return (
    <Screen>
      <StackHeader title={t('settings.about.title')} />
      <ScreenScrollView>
        <View style={styles.introduction}>
          <Image
            source={require('../../../assets/app-icon.png')}
            accessibilityLabel=""
            style={styles.appIcon}
          />
          <Text variant="display">Zanat</Text>
          <Text variant="caption" color="textMuted">
            {t('settings.about.version', { version: Constants.expoConfig?.version })}
          </Text>
          <Text isCentered style={styles.description}>
            {t('settings.about.description')}
          </Text>
        </View>
        <ListGroup>
          <ListRow
            icon="lock-closed"
            title={t('privacy.pages.privacy')}
            trailing={externalLinkIcon}
            onPress={() => openLegalPage('privacy')}
          />
          <ListRow
            icon="document-text"
            title={t('privacy.pages.terms')}
            trailing={externalLinkIcon}
            onPress={() => openLegalPage('terms')}
          />
        </ListGroup>
        <Section title={t('settings.about.credits')}>
          <ListGroup>
            <ListRow
              icon="map"
              title={t('settings.about.cityData')}
              subtitle={t('settings.about.cityDataSource')}
              trailing={externalLinkIcon}
              onPress={() => openUrl(GEONAMES_URL)}
            />
            <ListRow
              icon="ribbon"
              title={t('settings.about.cityDataLicense')}
              subtitle="CC BY 4.0"
              trailing={externalLinkIcon}
              onPress={() => openUrl(GEONAMES_LICENSE_URL)}
            />
          </ListGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', padding: SPACING.xl },
  appIcon: { width: 96, height: 96, marginBottom: SPACING.md, borderRadius: RADIUS.sheet },
  description: { marginTop: SPACING.md },
});

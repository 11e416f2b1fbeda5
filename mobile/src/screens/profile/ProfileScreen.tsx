import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SeekerProfile } from '../../api/schema';
import { CvIdentity } from '../../components/cv/CvIdentity';
import { CvSection } from '../../components/cv/CvSection';
import { ProfileSkeleton } from '../../components/cv/ProfileSkeleton';
import {
  Button,
  EmptyState,
  HeaderIconButton,
  QueryState,
  Screen,
  ScreenScrollView,
  TabHeader,
  Text,
} from '../../components/ui';
import { useExportCv } from '../../data/cvExport';
import { useProfile } from '../../data/profile';
import { useLocale } from '../../hooks/useLocale';
import { formatJobPreferences } from '../../lib/cvFormat';
import { showToast } from '../../stores/toastStore';
import { SPACING } from '../../theme';
import { CvSections } from './CvSections';

export function ProfileScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileQuery = useProfile();

  const emptyState = (
    <EmptyState
      illustration="noSavedJobs"
      title={t('profile.empty.title')}
      message={t('profile.empty.message')}
      action={{ label: t('profile.empty.action'), onPress: () => navigation.navigate('CvEditor') }}
    />
  );

  return (
    <Screen>
      <TabHeader
        icon="person-circle"
        title={t('profile.title')}
        action={
          <HeaderIconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <QueryState query={profileQuery} skeleton={<ProfileSkeleton />}>
        {(profile) => (
          <ScreenScrollView>
            {profile ? <ProfileContent profile={profile} /> : emptyState}
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}

function ProfileContent({ profile }: { profile: SeekerProfile }): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportCv = useExportCv();
  const jobPreferences = formatJobPreferences(profile, useLocale(), t);

  function exportPdf(): void {
    exportCv.mutate(profile, { onError: () => showToast(t('profile.exportFailed'), 'danger') });
  }

  return (
    <>
      <CvIdentity cv={profile} size="large" />
      <View style={styles.actions}>
        <Button
          label={t('common.edit')}
          icon="create-outline"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('CvEditor')}
          style={styles.action}
        />
        <Button
          label={t('profile.exportPdf')}
          icon="download-outline"
          variant="secondary"
          size="small"
          isSubmitting={exportCv.isPending}
          onPress={exportPdf}
          style={styles.action}
        />
      </View>
      <CvSections profile={profile} />
      <CvSection
        title={t('profile.preferences.title')}
        action={{
          icon: 'options-outline',
          label: t('profile.preferences.edit'),
          onPress: () => navigation.navigate('JobPreferencesEditor'),
        }}
        isEmpty={jobPreferences === ''}
        emptyMessage={t('profile.preferences.empty')}
      >
        <Text variant="caption" color="textMuted">
          {jobPreferences}
        </Text>
      </CvSection>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { roleValues, type Role } from '../../api/schema';
import { RoleCard } from '../../components/auth/RoleCard';
import { Button, Screen, ScreenFooter, Text } from '../../components/ui';
import { SPACING } from '../../theme';

export function RoleChoiceScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedRole, setSelectedRole] = useState<Role>('seeker');

  function confirmRole(): void {
    // Each setup screen stores the role when it ends, so that its back button can return here.
    navigation.navigate(selectedRole === 'seeker' ? 'ProfileSetup' : 'CompanySetup');
  }

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="display">
          {t('auth.role.title')}
        </Text>
        <Text color="textMuted">{t('auth.role.subtitle')}</Text>
        <View role="radiogroup" aria-label={t('auth.role.title')} style={styles.cards}>
          {roleValues.map((role) => (
            <RoleCard
              key={role}
              role={role}
              isSelected={role === selectedRole}
              onPress={() => setSelectedRole(role)}
            />
          ))}
        </View>
      </ScrollView>
      <ScreenFooter>
        <Button label={t('common.continue')} onPress={confirmRole} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.screen },
  cards: { flexGrow: 1, gap: SPACING.md, marginTop: SPACING.sm },
});

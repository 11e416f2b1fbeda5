import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SeekerProfile } from '../../api/schema';
import { CvSection } from '../../components/cv/CvSection';
import { ExperienceRow } from '../../components/cv/ExperienceRow';
import { SpokenLanguageRow } from '../../components/cv/SpokenLanguageRow';
import { Badge, BadgeGroup, Chevron, Touchable } from '../../components/ui';
import { MAX_EXPERIENCE_COUNT } from '../../lib/experienceForm';
import { HEIGHT } from '../../theme';

/** The experience, skills and languages of the user's own CV. Each section opens its editor. */
export function CvSections({ profile }: { profile: SeekerProfile }): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { experiences, skills, languages } = profile;

  return (
    <>
      <CvSection
        title={t('cv.experience')}
        action={{
          icon: 'add',
          label: t('profile.experience.add'),
          isDisabled: experiences.length >= MAX_EXPERIENCE_COUNT,
          onPress: () => navigation.navigate('ExperienceEditor'),
        }}
        isEmpty={experiences.length === 0}
        emptyMessage={t('profile.experience.empty')}
      >
        {experiences.map((experience, index) => (
          <Touchable
            key={index}
            onPress={() => navigation.navigate('ExperienceEditor', { index })}
            style={styles.experience}
          >
            <ExperienceRow experience={experience} trailing={<Chevron />} />
          </Touchable>
        ))}
      </CvSection>

      <CvSection
        title={t('cv.skills')}
        action={{
          icon: 'add',
          label: t('profile.skills.edit'),
          onPress: () => navigation.navigate('SkillsEditor'),
        }}
        isEmpty={skills.length === 0}
        emptyMessage={t('profile.skills.empty')}
      >
        <BadgeGroup>
          {skills.map((skill) => (
            <Badge key={skill} label={skill} />
          ))}
        </BadgeGroup>
      </CvSection>

      <CvSection
        title={t('cv.languages')}
        action={{
          icon: 'add',
          label: t('profile.languages.edit'),
          onPress: () => navigation.navigate('LanguagesEditor'),
        }}
        isEmpty={languages.length === 0}
        emptyMessage={t('profile.languages.empty')}
      >
        {languages.map((language) => (
          <SpokenLanguageRow key={language.code} language={language} />
        ))}
      </CvSection>
    </>
  );
}

const styles = StyleSheet.create({
  experience: { justifyContent: 'center', minHeight: HEIGHT.touchTarget },
});

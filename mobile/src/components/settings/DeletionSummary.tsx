import { useTranslation } from 'react-i18next';

import type { Role } from '../../api/schema';
import { ListGroup, ListRow, Section } from '../ui';

const ICON_BY_CATEGORY = {
  account: 'call',
  cv: 'document-text',
  activity: 'bookmark',
  company: 'storefront',
  messages: 'chatbubbles',
  applications: 'paper-plane',
  reports: 'flag',
} as const;

/** What account deletion erases and what it keeps, for an account with `roles`. */
export function DeletionSummary({ roles }: { roles: Role[] }): React.JSX.Element {
  const { t } = useTranslation();
  const isSeeker = roles.includes('seeker');

  return (
    <>
      <Section title={t('privacy.deletion.erased')}>
        <ListGroup>
          <CategoryRow category="account" />
          {isSeeker && <CategoryRow category="cv" />}
          {isSeeker && <CategoryRow category="activity" />}
          {roles.includes('employer') && <CategoryRow category="company" />}
        </ListGroup>
      </Section>
      <Section title={t('privacy.deletion.retained')}>
        <ListGroup>
          <CategoryRow category="messages" />
          {isSeeker && <CategoryRow category="applications" />}
          <CategoryRow category="reports" />
        </ListGroup>
      </Section>
    </>
  );
}

function CategoryRow({ category }: { category: keyof typeof ICON_BY_CATEGORY }): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={ICON_BY_CATEGORY[category]}
      tone="neutral"
      title={t(`privacy.deletion.categories.${category}.title`)}
      subtitle={t(`privacy.deletion.categories.${category}.detail`)}
    />
  );
}

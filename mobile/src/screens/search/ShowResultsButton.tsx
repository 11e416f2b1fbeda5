import { useTranslation } from 'react-i18next';

import type { SearchFilter } from '../../api/schema';
import { Button } from '../../components/ui';
import { useJobSearch } from '../../data/search';
import { formatResultCount } from '../../lib/searchFormat';

interface ShowResultsButtonProps {
  filter: SearchFilter;
  onPress: () => void;
}

/** Counting loads the first page, so the results are already cached when the button is pressed. */
export function ShowResultsButton({ filter, onPress }: ShowResultsButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const firstPage = useJobSearch(filter).data?.pages[0];

  if (firstPage?.items.length === 0) {
    return <Button label={t('search.filters.noResults')} variant="secondary" onPress={onPress} />;
  }
  const label = firstPage
    ? t('search.filters.showCount', { jobCount: formatResultCount(firstPage, t) })
    : t('search.filters.show');
  return <Button label={label} onPress={onPress} />;
}

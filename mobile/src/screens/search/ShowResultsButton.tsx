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

  function formatLabel(): string {
    if (!firstPage) {
      return t('search.filters.show');
    }
    return firstPage.items.length === 0
      ? t('search.filters.noResults')
      : t('search.filters.showCount', { jobCount: formatResultCount(firstPage, t) });
  }
  return <Button label={formatLabel()} onPress={onPress} />;
}

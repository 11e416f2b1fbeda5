import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorCode } from '../../api/ApiError';
import { getErrorMessage } from '../../lib/errorMessage';
import { SPACING } from '../../theme';
import { EmptyState, ErrorState } from './EmptyState';
import { ScreenScrollView } from './Screen';
import { SkeletonGroup } from './Skeleton';
import { StaleDataBanner } from './StaleDataBanner';

/** Whether the resource is deleted or hidden. Its cached copy must not be shown either. */
export function isUnavailableError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'not_found' || code === 'job_unavailable';
}

interface QueryFallbackProps {
  query: UseQueryResult;
  /** A screen with a CoverScreenSkeleton omits it. */
  skeleton?: ReactNode;
  /** Names what failed to load, where the header does not. */
  errorTitle?: string;
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  /** Skeletons in the shape of the content. */
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Fills a Screen under its header with the content of `query`, or with its other states. */
export function QueryState<Data>({
  query,
  skeleton,
  children,
}: QueryStateProps<Data>): React.JSX.Element {
  if (query.data === undefined || isUnavailableError(query.error)) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <StaleDataBanner query={query} style={styles.banner} />
      {children(query.data)}
    </>
  );
}

/** The unavailable, error or loading state alone, for a screen whose content has its own layout. */
export function QueryFallback({
  query,
  skeleton,
  errorTitle,
}: QueryFallbackProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderState(): ReactNode {
    if (isUnavailableError(query.error)) {
      return (
        <EmptyState
          illustration="noResults"
          title={t('common.unavailable')}
          message={getErrorMessage(query.error, t)}
          action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
        />
      );
    }
    if (query.isError) {
      return (
        <ErrorState title={errorTitle} error={query.error} onRetry={() => void query.refetch()} />
      );
    }
    return <SkeletonGroup style={styles.skeleton}>{skeleton}</SkeletonGroup>;
  }

  return <ScreenScrollView>{renderState()}</ScreenScrollView>;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.screen, marginTop: SPACING.xs, marginBottom: SPACING.sm },
  skeleton: { flexGrow: 1 },
});

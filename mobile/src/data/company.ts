import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readData, readOptionalData } from '../api/client';
import type { Company, CompanyInput, JobCardPage } from '../api/schema';
import { useApiClient, useUserServices } from '../context/SessionContext';
import { getPositionParams } from '../stores/locationStore';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import { restartQueries } from './queryClient';
import { queryKeys } from './queryKeys';

/** The user's company, or null before its first save. */
export function useOwnCompany(): UseQueryResult<Company | null> {
  const api = useApiClient();
  return useQuery({
    queryKey: queryKeys.ownCompany,
    queryFn: () => readOptionalData(api.GET('/me/company')),
  });
}

export function useSaveCompany(): UseMutationResult<Company, Error, CompanyInput> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { mediaUploader } = useUserServices();

  return useMutation({
    mutationFn: async (input) => {
      const body = {
        ...input,
        logo_key: await mediaUploader.resolveOptionalKey(input.logo_key),
        cover_key: await mediaUploader.resolveOptionalKey(input.cover_key),
      };
      return readData(api.PUT('/me/company', { body }));
    },
    onSuccess: async (company) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.ownCompany });
      queryClient.setQueryData(queryKeys.ownCompany, company);
      queryClient.setQueryData([...queryKeys.company, company.id], company);
      // Each job carries its company's name and logo.
      void restartQueries(queryClient, [queryKeys.companyJobs, queryKeys.job]);
    },
  });
}

export function useCompany(companyId: string): UseQueryResult<Company> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...queryKeys.company, companyId],
    queryFn: () =>
      readData(api.GET('/companies/{company_id}', { params: { path: { company_id: companyId } } })),
  });
}

export function useCompanyJobs(companyId: string): PaginatedQuery<JobCardPage> {
  const api = useApiClient();
  return usePaginatedQuery({
    queryKey: [...queryKeys.companyJobs, companyId],
    fetchPage: (cursor) =>
      readData(
        api.GET('/companies/{company_id}/jobs', {
          params: { path: { company_id: companyId }, query: { ...getPositionParams(), cursor } },
        }),
      ),
  });
}

import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { readData } from '../api/client';
import type { Role, UserUpdate } from '../api/schema';
import { useApiClient, useSession, useSessionStore } from '../context/SessionContext';
import { queryKeys } from './queryKeys';

/** Keeps the session's user current with changes that were made on another device. */
export function useAccountRefresh(): void {
  const api = useApiClient();
  const updateUser = useSessionStore((state) => state.updateUser);

  useQuery({
    queryKey: queryKeys.account,
    queryFn: async ({ signal }) => {
      const user = await readData(api.GET('/me'));
      if (!signal.aborted) {
        await updateUser(user);
      }
      return user;
    },
  });
}

export function useUpdateAccount(): UseMutationResult<void, Error, UserUpdate> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const updateUser = useSessionStore((state) => state.updateUser);

  return useMutation({
    mutationFn: async (update) => {
      const user = await readData(api.PATCH('/me', { body: update }));
      // A refresh that started before the update would restore the previous values.
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      await updateUser(user);
    },
  });
}

/** Activates a role. Only a role that the account does not hold yet needs a connection. */
export function useSwitchRole(): UseMutationResult<void, Error, Role> {
  const { user } = useSession();
  const setActiveRole = useSessionStore((state) => state.setActiveRole);
  const updateAccount = useUpdateAccount();

  return useMutation({
    mutationFn: async (role) => {
      if (!user.roles.includes(role)) {
        await updateAccount.mutateAsync({ roles: [...user.roles, role] });
      }
      await setActiveRole(role);
    },
  });
}

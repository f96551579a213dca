import { getMeOptions, updateMe, type NotificationSwitch } from '@roostdesk/contracts';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { showErrorToast } from '@/components/overlays/toastStore';

export function getProfileOptions() {
  return queryOptions({ ...getMeOptions(), meta: { topics: ['team'] } });
}

export function useProfileQuery() {
  return useQuery(getProfileOptions());
}

export function useSwitchMutation(name: NotificationSwitch) {
  const queryClient = useQueryClient();
  const { queryKey } = getProfileOptions();

  return useMutation({
    // One scope sends quick successive changes in order, so the last response holds all of them.
    scope: { id: 'notificationSwitches' },
    mutationFn: (isOn: boolean) => updateMe({ body: { notificationSwitches: { [name]: isOn } } }),
    onSuccess: async ({ data: user }) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, user);
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
}

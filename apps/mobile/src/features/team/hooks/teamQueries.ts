import {
  deleteMembership,
  inviteMember,
  listMemberships,
  listMembershipsQueryKey,
  resendInvite,
  updateMembership,
  type MembershipCreate,
  type MembershipUpdate,
  type RemovalScope,
} from '@roostdesk/contracts';
import { useInfiniteQuery } from '@tanstack/react-query';

import { createListOptions } from '@/api/listOptions';
import { useApiMutation } from '@/api/useApiMutation';

/** Spans every property whose team the user manages, so that a person appears once. */
export function useMembershipsQuery() {
  return useInfiniteQuery(
    createListOptions({
      queryKey: listMembershipsQueryKey(),
      fetchPage: (query) => listMemberships({ query }),
      topics: ['team'],
      isLoadedWhole: true,
    }),
  );
}

export function useInviteMutation() {
  return useApiMutation(['team'], (options, body: MembershipCreate) =>
    inviteMember({ ...options, body }),
  );
}

export function useResendInviteMutation(id: string) {
  return useApiMutation(['team'], (options) => resendInvite({ ...options, path: { id } }));
}

/** It changes `properties` because the membership can be the user's own. */
export function useUpdateMembershipMutation(id: string) {
  return useApiMutation(['properties'], (_options, body: MembershipUpdate) =>
    updateMembership({ path: { id }, body }),
  );
}

export function useDeleteMembershipMutation(id: string, scope: RemovalScope) {
  return useApiMutation(['properties'], () => deleteMembership({ path: { id }, query: { scope } }));
}

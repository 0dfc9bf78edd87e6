import { useQuery, useQueryClient } from '@tanstack/react-query';

import { flattenPages, TRANSIENT_QUERY_OPTIONS } from '@/hooks/app/query-options';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useSession } from '@/hooks/app/use-session';
import { useConnectionsQuery } from '@/hooks/connections/use-connections';
import { useHasPendingFollows } from '@/hooks/connections/use-follow';
import { useConversationList } from '@/hooks/messages/use-conversations';
import { usePrivacyQuery } from '@/hooks/privacy/use-privacy';

const DISMISSAL_KEY = 'contact-text-invitation-dismissed';

/** mutualFollow is defined while the user should be invited to add their contactText. */
export function useContactTextInvitation() {
  const { storage } = useSession();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const hasPendingFollows = useHasPendingFollows();
  const isContactTextEmpty = usePrivacyQuery().data?.contactText === '';
  const conversationCount = useConversationList(({ conversations }) => conversations.length);
  const { data, isFetching } = useConnectionsQuery('mutual');
  // Until a refetch ends, the first item can be an earlier or an ended follow.
  const [latestMutualFollow] = isFetching ? [] : flattenPages(data);
  const { data: isDismissed = true } = useQuery({
    queryKey: [DISMISSAL_KEY],
    queryFn: async () => (await storage.getJson<boolean>(DISMISSAL_KEY)) ?? false,
    ...TRANSIENT_QUERY_OPTIONS,
  });

  function dismissInvitation() {
    queryClient.setQueryData([DISMISSAL_KEY], true);
    void storage.setJson(DISMISSAL_KEY, true);
  }

  const isDue =
    isContactTextEmpty &&
    conversationCount === 0 &&
    !isDismissed &&
    !hasPendingFollows &&
    !isOffline;
  return { mutualFollow: isDue ? latestMutualFollow : undefined, dismissInvitation };
}

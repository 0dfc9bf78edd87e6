import { ContactTextInvitation } from '@/components/connections/contact-text-invitation';
import { MetProfileCard, MetProfileSkeleton } from '@/components/live-event/met-profile-card';
import { Button } from '@/components/ui/button';
import { CoverHeading, CoverLayout } from '@/components/ui/cover-layout';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { SectionTitle } from '@/components/ui/section-title';
import { flattenPages } from '@/hooks/app/query-options';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useEventQuery } from '@/hooks/events/use-event';
import { useMetProfilesQuery } from '@/hooks/live-event/use-met-profiles';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';
import { formatEventCaption } from '@/utils/live-event/format-live-event';
import { formatCount } from '@/utils/text/format-number';

function describePartnerCount(partnerCount: number): string {
  const privacyText = 'Only you see your notes.';
  if (partnerCount === 0) return privacyText;
  return `You met ${formatCount(partnerCount, 'person', 'people')}. ${privacyText}`;
}

export function MetProfilesScreen({ eventId }: { eventId: string }) {
  const navigation = useStackNavigation();
  const event = useEventQuery(eventId).data;
  const query = useMetProfilesQuery(eventId);
  const profiles = flattenPages(query.data);
  const partnerCount = profiles.filter(({ roundNumber }) => roundNumber !== null).length;

  return (
    <CoverLayout eventId={eventId}>
      <PagedList
        query={query}
        items={profiles}
        getKey={(profile) => profile.userId}
        ListHeaderComponent={
          <CoverHeading
            overline={event ? formatEventCaption(event) : 'After the event'}
            title="People I met"
            description={describePartnerCount(partnerCount)}
          />
        }
        renderItem={({ item, index }) => (
          <Column gap="lg">
            {index === partnerCount && (
              <SectionTitle>{partnerCount > 0 ? 'Also there' : 'Who came'}</SectionTitle>
            )}
            <MetProfileCard eventId={eventId} profile={item} />
          </Column>
        )}
        skeleton={<MetProfileSkeleton />}
        emptyState={
          <EmptyState
            icon="people"
            title="No one to show"
            message="People appear here once the host has checked them in."
          >
            <Button
              {...EVENT_ACTION_LABELS.browseEvents}
              onPress={() => navigation.popTo('Tabs', { screen: 'Events' })}
            />
          </EmptyState>
        }
      />
      <ContactTextInvitation />
    </CoverLayout>
  );
}

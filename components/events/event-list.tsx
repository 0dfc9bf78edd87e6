import type { ReactElement } from 'react';

import { EventRow } from '@/components/events/event-row';
import { EventListSkeleton } from '@/components/events/event-skeletons';
import { FeaturedEventCard } from '@/components/events/featured-event-card';
import { Column } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { SectionTitle } from '@/components/ui/section-title';
import type { PagedQuery } from '@/hooks/app/query-options';
import type { EventListItem } from '@/utils/events/event-sections';
import { isEventActive } from '@/utils/events/event-state';

type EventListProps = {
  query: PagedQuery;
  items: EventListItem[];
  /** The first event that is not cancelled gets the large card. */
  hasFeaturedCard?: boolean;
  emptyState: ReactElement;
};

export function EventList({ query, items, hasFeaturedCard = false, emptyState }: EventListProps) {
  const featuredItem = hasFeaturedCard
    ? items.find(({ event }) => isEventActive(event))
    : undefined;

  return (
    <PagedList
      query={query}
      items={items}
      getKey={({ event }) => event.id}
      renderItem={({ item }) => (
        <Column gap="lg">
          {item.sectionTitle ? <SectionTitle>{item.sectionTitle}</SectionTitle> : null}
          {item === featuredItem ? (
            <FeaturedEventCard event={item.event} />
          ) : (
            <EventRow event={item.event} />
          )}
        </Column>
      )}
      skeleton={<EventListSkeleton hasFeaturedCard={hasFeaturedCard} />}
      emptyState={emptyState}
      initialNumToRender={hasFeaturedCard ? 4 : 5}
    />
  );
}

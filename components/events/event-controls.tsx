import { OverlapNotice } from '@/components/events/overlap-notice';
import { ButtonPair } from '@/components/ui/button-pair';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { ScreenFooter } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import type { EventActions } from '@/hooks/events/use-event-actions';
import { EVENT_ACTION_LABELS, type EventAction } from '@/utils/events/event-labels';
import type { ParticipationLabel } from '@/utils/events/participation-labels';

type EventControlsProps = { participation: ParticipationLabel; actions: EventActions };

function getControlProps(actions: EventActions, action: EventAction) {
  return { ...EVENT_ACTION_LABELS[action], onPress: actions.handlers[action] };
}

export function EventFooter({ participation, actions }: EventControlsProps) {
  const { tone, icon, title, message, primaryAction, secondaryAction } = participation;
  const { error, isPending, overlappingEvent } = actions.rsvpCreation;
  // Notice announces the danger tone by itself.
  useAnnouncement(tone === 'danger' ? undefined : title);

  return (
    <ScreenFooter>
      <ErrorNotice error={error} />
      {!error && overlappingEvent && <OverlapNotice event={overlappingEvent} />}
      {!error && !overlappingEvent && (
        <Notice isInline tone={tone} icon={icon} title={title} message={message} />
      )}
      <ButtonPair
        secondary={
          secondaryAction && {
            ...getControlProps(actions, secondaryAction),
            isDisabled: isPending,
          }
        }
        primary={
          primaryAction && {
            ...getControlProps(actions, primaryAction),
            isLoading: isPending,
          }
        }
      />
    </ScreenFooter>
  );
}

/** The actions that do not fit in the footer. */
export function EventActionList({ participation, actions }: EventControlsProps) {
  if (!participation.otherActions) return null;

  return (
    <RowGroup>
      {participation.otherActions.map((action) => {
        const { label, ...rowProps } = getControlProps(actions, action);
        return (
          <ListRow
            key={action}
            title={label}
            tone={action === 'deleteDraft' ? 'danger' : 'event'}
            {...rowProps}
          />
        );
      })}
    </RowGroup>
  );
}

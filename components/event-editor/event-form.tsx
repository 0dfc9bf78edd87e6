import { StyleSheet, View } from 'react-native';

import { CheckInResetDialog } from '@/components/event-editor/check-in-reset-dialog';
import { DraftButtons, PublishedButtons } from '@/components/event-editor/editor-buttons';
import { LockedValue } from '@/components/event-editor/locked-value';
import { NumberField } from '@/components/event-editor/number-field';
import { RoundFitNotice } from '@/components/event-editor/round-fit-notice';
import { ScheduleFields } from '@/components/event-editor/schedule-fields';
import { VenueFields } from '@/components/event-editor/venue-fields';
import { PublishDialog } from '@/components/events/publish-dialog';
import { EventCover, THUMBNAIL_POSITION } from '@/components/ui/event-cover';
import { FieldPair } from '@/components/ui/field';
import { FormBody } from '@/components/ui/form-body';
import { FormTextField } from '@/components/ui/form-text-field';
import { Column } from '@/components/ui/layout';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { RADII, SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { type EventFormOptions, useEventForm } from '@/hooks/event-editor/use-event-form';
import { MIN_AGE_YEARS } from '@/server/src/shared/limits';

export function EventForm(options: EventFormOptions) {
  const { event, unsentEvent } = options;
  const isCompactLayout = useIsCompactLayout();
  const {
    control,
    scrollRef,
    getSectionRef,
    requestError,
    pendingSubmission,
    hasUnsavedChanges,
    isRestored,
    confirmation,
    closeConfirmation,
    confirmPublication,
    submitEvent,
    finishEditing,
    focusField,
  } = useEventForm(options);
  const isPublished = event !== undefined && event.status !== 'draft';
  const isSaving = pendingSubmission !== null;

  const footer = (
    <>
      <ErrorNotice error={requestError} />
      {isPublished ? (
        <PublishedButtons
          event={event}
          pendingSubmission={pendingSubmission}
          onSave={() => submitEvent('save')}
          onCancelled={finishEditing}
        />
      ) : (
        <DraftButtons
          pendingSubmission={pendingSubmission}
          onSave={() => submitEvent('save')}
          onPublish={confirmPublication}
        />
      )}
    </>
  );

  return (
    <>
      <FormBody scrollRef={scrollRef} footer={footer} isSaving={isSaving}>
        {isRestored && (
          <Notice tone="neutral" icon="create" title="We kept what you entered last time" />
        )}
        {isPublished && (
          <Notice
            tone="accent"
            icon="megaphone"
            title="Changing the time or venue?"
            message="Guests keep their RSVPs, and we tell them."
          />
        )}
        <View ref={getSectionRef('title')} style={styles.titleRow}>
          {event && !isCompactLayout && (
            <EventCover
              eventId={event.id}
              contentPosition={THUMBNAIL_POSITION}
              style={styles.cover}
            />
          )}
          <Column fills>
            <FormTextField
              control={control}
              name="title"
              label="Title"
              placeholder="Name your evening"
              autoCapitalize="words"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => focusField('description')}
            />
          </Column>
        </View>
        <View ref={getSectionRef('description')}>
          <FormTextField
            control={control}
            name="description"
            label="Description"
            hint="Optional"
            placeholder="Who is it for, and what should they expect?"
            multiline
            style={styles.description}
          />
        </View>
        <View ref={getSectionRef('pin', 'venueName', 'venueAddress')}>
          <VenueFields control={control} />
        </View>
        <View ref={getSectionRef('startsAt', 'endsAt')}>
          <ScheduleFields control={control} hasStarted={event?.status === 'live'} />
        </View>
        <View ref={getSectionRef('capacity', 'roundMinutes')}>
          <FieldPair>
            <NumberField control={control} name="capacity" label="Capacity" />
            <NumberField control={control} name="roundMinutes" label="Round length" unit="min" />
          </FieldPair>
        </View>
        <View ref={getSectionRef('roundCount')}>
          <NumberField control={control} name="roundCount" label="Rounds" />
        </View>
        <RoundFitNotice control={control} />
        <LockedValue value={`Ages ${MIN_AGE_YEARS}+`} note="Always on" />
      </FormBody>
      <UnsavedChangesGuard
        hasUnsavedChanges={hasUnsavedChanges}
        isSaving={isSaving}
        onDiscard={unsentEvent?.removeValues}
      />
      {confirmation?.kind === 'publish' && (
        <PublishDialog
          event={{ ...confirmation.fields, timeZone: confirmation.timeZone }}
          onConfirm={() => submitEvent('publish')}
          onClose={closeConfirmation}
        />
      )}
      {confirmation?.kind === 'checkInReset' && (
        <CheckInResetDialog
          onConfirm={() => submitEvent('save', { confirmsCheckInReset: true })}
          onClose={closeConfirmation}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', gap: SPACING.lg },
  cover: { width: 72, height: 72, borderRadius: RADII.block },
  description: { minHeight: 68, maxHeight: 200 },
});

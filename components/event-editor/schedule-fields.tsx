import { useController, useWatch } from 'react-hook-form';

import { LockedValue } from '@/components/event-editor/locked-value';
import { Field, FieldPair } from '@/components/ui/field';
import { Column } from '@/components/ui/layout';
import { DateField } from '@/components/ui/picker-field';
import { Text } from '@/components/ui/text';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useServerTime } from '@/hooks/app/use-current-time';
import type { EventFormControl } from '@/hooks/event-editor/use-event-form';
import { MINUTE_MS } from '@/server/src/shared/durations';
import {
  formatFormDateTime,
  suggestEndsAt,
  suggestStartsAt,
} from '@/utils/event-editor/event-form-values';
import { isTimeZoneSupported } from '@/utils/text/intl-formats';
import { formatZoneCity, toZonedDate } from '@/utils/time/zoned-time';

type ScheduleFieldsProps = { control: EventFormControl; hasStarted: boolean };

export function ScheduleFields({ control, hasStarted }: ScheduleFieldsProps) {
  const clock = useClockSettings();
  const now = useServerTime(MINUTE_MS);
  const { timeZone } = useWatch({ control, name: 'pin' });
  const start = useController({ control, name: 'startsAt' });
  const end = useController({ control, name: 'endsAt' });
  const schedule = { startsAt: start.field.value, endsAt: end.field.value };
  const pickerStart = schedule.startsAt || suggestStartsAt(now, timeZone);
  const pickerProps = { mode: 'datetime', minimumDate: toZonedDate(now, timeZone) } as const;

  function moveSchedule(startsAt: string) {
    start.field.onChange(startsAt);
    end.field.onChange(suggestEndsAt(schedule, startsAt));
  }

  return (
    <Column gap="sm">
      <FieldPair>
        {hasStarted && !start.fieldState.isDirty ? (
          <Field label="Started" error={start.fieldState.error?.message}>
            <LockedValue value={formatFormDateTime(schedule.startsAt, clock)} />
          </Field>
        ) : (
          <DateField
            {...pickerProps}
            label="Starts"
            value={pickerStart}
            valueText={formatFormDateTime(schedule.startsAt, clock)}
            error={start.fieldState.error?.message}
            onChange={moveSchedule}
          />
        )}
        <DateField
          {...pickerProps}
          label="Ends"
          value={schedule.endsAt || suggestEndsAt(schedule, pickerStart)}
          valueText={formatFormDateTime(schedule.endsAt, clock)}
          error={end.fieldState.error?.message}
          onChange={end.field.onChange}
        />
      </FieldPair>
      {timeZone !== clock.timeZone && (
        <Text variant="footnote" color="textSecondary">
          {isTimeZoneSupported(timeZone)
            ? `Times are local to the venue (${formatZoneCity(timeZone)} time).`
            : 'Times are in this phone’s time zone, not the venue’s.'}
        </Text>
      )}
    </Column>
  );
}

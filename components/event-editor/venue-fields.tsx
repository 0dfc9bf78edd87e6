import { useRef, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { VenuePickerSheet } from '@/components/event-editor/venue-picker-sheet';
import { VenueMap } from '@/components/events/venue-map';
import { Chip } from '@/components/ui/chip';
import { Divider } from '@/components/ui/divider';
import { Field, FieldError, useInputBoxStyle } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { TextBox, type TextBoxProps } from '@/components/ui/text-field';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import type { EventFormControl } from '@/hooks/event-editor/use-event-form';

function InsetError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <View style={styles.error}>
      <FieldError message={message} />
    </View>
  );
}

type VenueInputProps = TextBoxProps & {
  control: EventFormControl;
  name: 'venueName' | 'venueAddress';
  label: string;
  icon: IconName;
};

function VenueInput({ control, name, label, icon, ...boxProps }: VenueInputProps) {
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <>
      <Divider />
      <TextBox
        aria-label={label}
        accessibilityHint={error?.message}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        autoCapitalize="words"
        leading={<Icon name={icon} color={error ? 'danger' : 'textSecondary'} />}
        boxStyle={styles.input}
        {...boxProps}
      />
      <InsetError message={error?.message} />
    </>
  );
}

export function VenueFields({ control }: { control: EventFormControl }) {
  const {
    field: { value: pin, onChange },
  } = useController({ control, name: 'pin' });
  const { errors } = useFormState({ control });
  const boxStyle = useInputBoxStyle({
    isInvalid: Boolean(errors.pin ?? errors.venueName ?? errors.venueAddress),
  });
  const addressRef = useRef<TextInput>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <Field label="Venue">
      <View style={[boxStyle, styles.box]}>
        <View style={styles.map}>
          <VenueMap center={pin} hasPin={pin.isPicked} />
          <Chip
            label={pin.isPicked ? 'Move pin' : 'Drop pin'}
            icon={pin.isPicked ? 'move' : 'location'}
            isSelected={!pin.isPicked}
            onPress={openPicker}
            style={pin.isPicked && styles.cornerChip}
          />
        </View>
        <InsetError message={errors.pin?.message} />
        <VenueInput
          control={control}
          name="venueName"
          label="Venue name"
          icon="storefront-outline"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => addressRef.current?.focus()}
        />
        <VenueInput
          ref={addressRef}
          control={control}
          name="venueAddress"
          label="Address"
          icon="location-outline"
          autoComplete="off"
          enterKeyHint="done"
        />
      </View>
      {isPickerOpen && (
        <VenuePickerSheet pin={pin} onPick={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingHorizontal: 0 },
  map: {
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADII.input - 1,
    borderTopRightRadius: RADII.input - 1,
    overflow: 'hidden',
  },
  // The bottom corners hold the map provider's logo and legal link.
  cornerChip: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  input: { borderWidth: 0, boxShadow: 'none' },
  error: { paddingHorizontal: 14, paddingVertical: SPACING.sm },
});

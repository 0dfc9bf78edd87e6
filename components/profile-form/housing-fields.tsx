import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { BudgetCard } from '@/components/profile-form/budget-card';
import { CurrencyPicker } from '@/components/profile-form/currency-picker';
import { FormCard } from '@/components/profile-form/form-card';
import { ProfileDateField } from '@/components/profile-form/profile-date-field';
import { RoomCostFields } from '@/components/profile-form/room-cost-fields';
import {
  RentField,
  RoomDateField,
  RoomQuestions,
} from '@/components/profile-form/room-terms-fields';
import { SwitchField } from '@/components/profile-form/switch-field';
import { Divider } from '@/components/ui/divider';
import { FieldPair } from '@/components/ui/field';
import { SPACING } from '@/constants/theme';
import type { ProfileForm } from '@/hooks/profile-form/use-profile-form';

type HousingCardProps = { profileForm: ProfileForm; isHolder: boolean };

function RoomCard({ profileForm }: { profileForm: ProfileForm }) {
  const { form, getSectionRef } = profileForm;
  const { control } = form;
  // Saved costs are shown here too, because a change of currency applies to them.
  const { roomBills, roomDeposit } = useFormState({ control }).defaultValues ?? {};
  return (
    <FormCard
      ref={getSectionRef('roomRent', 'roomAvailable', 'roomBills', 'roomDeposit')}
      title="Your room"
      icon="bed"
      trailing={<CurrencyPicker control={control} />}
    >
      <RentField profileForm={profileForm} label="Monthly rent" />
      {roomBills || roomDeposit ? <RoomCostFields profileForm={profileForm} /> : null}
      <RoomDateField profileForm={profileForm} />
      <RoomQuestions profileForm={profileForm} />
    </FormCard>
  );
}

function MoveInCard({ profileForm, isHolder }: HousingCardProps) {
  const { form, getSectionRef } = profileForm;
  const moveInFrom = useWatch({ control: form.control, name: 'moveInFrom' });
  return (
    <FormCard
      ref={getSectionRef('moveInFrom', 'moveInTo')}
      title="Move-in window"
      icon="key"
      description={isHolder ? 'When a roommate could move in.' : undefined}
    >
      <FieldPair>
        <ProfileDateField profileForm={profileForm} name="moveInFrom" label="From" />
        <ProfileDateField
          profileForm={profileForm}
          name="moveInTo"
          label="To"
          earliestDate={moveInFrom}
        />
      </FieldPair>
    </FormCard>
  );
}

function PetsCard({ profileForm, isHolder }: HousingCardProps) {
  const { form, getSectionRef } = profileForm;
  const { control } = form;
  const acceptsPets = useWatch({ control, name: 'acceptsPets' });
  return (
    <FormCard ref={getSectionRef('hasPet', 'acceptsPets')} title="Pets" icon="paw">
      <View style={styles.switches}>
        <SwitchField control={control} name="hasPet" title="I have a pet" titleVariant="input" />
        <Divider />
        <SwitchField
          control={control}
          name="acceptsPets"
          title={isHolder ? 'Pets are allowed' : 'I’m happy to live with pets'}
          titleVariant="input"
          subtitle={acceptsPets ? undefined : 'Turn on to match better with pet owners.'}
        />
      </View>
    </FormCard>
  );
}

export function HousingFields({ profileForm }: { profileForm: ProfileForm }) {
  const isHolder = useWatch({ control: profileForm.form.control, name: 'role' }) === 'holder';
  return (
    <>
      {isHolder && <RoomCard profileForm={profileForm} />}
      <BudgetCard profileForm={profileForm} isHolder={isHolder} />
      <MoveInCard profileForm={profileForm} isHolder={isHolder} />
      <PetsCard profileForm={profileForm} isHolder={isHolder} />
    </>
  );
}

const styles = StyleSheet.create({
  // The rows have their own vertical padding.
  switches: { marginTop: -SPACING.md, marginBottom: -SPACING.lg },
});

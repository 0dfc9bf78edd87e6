import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { EditScreen } from '@/components/profile-form/edit-screens';
import { RoomCostFields } from '@/components/profile-form/room-cost-fields';
import {
  RentField,
  RoomDateField,
  RoomQuestions,
} from '@/components/profile-form/room-terms-fields';
import {
  AreaField,
  CountField,
  DescriptionField,
  FurnishedField,
} from '@/components/room-editor/room-detail-fields';
import { RoomPhotoGrid } from '@/components/room-editor/room-photo-grid';
import { FieldPair } from '@/components/ui/field';
import { Redirect } from '@/components/ui/redirect';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useIsNarrowLayout } from '@/hooks/app/use-compact-layout';
import { useProfileEditor } from '@/hooks/profile-form/use-profile-editor';
import type { ProfileForm } from '@/hooks/profile-form/use-profile-form';
import { hasLongSymbol } from '@/utils/profile-form/currencies';
import { formatMinStay } from '@/utils/profiles/room-facts';

function RoomFields({ profileForm }: { profileForm: ProfileForm }) {
  const { form, getSectionRef } = profileForm;
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <>
      <RoomPhotoGrid />
      <View ref={getSectionRef('roomRent', 'roomAvailable')}>
        <FieldPair isStacked={hasLongSymbol(currency)}>
          <RentField isPlain profileForm={profileForm} label="Rent" hint="a month" />
          <RoomDateField profileForm={profileForm} />
        </FieldPair>
      </View>
      <RoomQuestions profileForm={profileForm} />
      <View ref={getSectionRef('roomBills', 'roomDeposit')}>
        <RoomCostFields profileForm={profileForm} />
      </View>
      <FieldPair isStacked={isNarrowLayout}>
        <CountField
          control={control}
          name="roomMinStayMonths"
          label="Minimum stay"
          formatCount={formatMinStay}
        />
        <CountField
          control={control}
          name="roomHousemateCount"
          label="Housemates"
          hint="including you"
          formatCount={String}
        />
      </FieldPair>
      <View ref={getSectionRef('roomAreaLabel')}>
        <FieldPair>
          <AreaField control={control} />
          <FurnishedField control={control} />
        </FieldPair>
      </View>
      <View ref={getSectionRef('roomDescription')}>
        <DescriptionField control={control} />
      </View>
    </>
  );
}

function RoomEditor() {
  const editor = useProfileEditor('housing', 'Room saved.');
  const { profileForm } = editor;
  return (
    <EditScreen
      title="Your room"
      saveLabel="Save room"
      editor={editor}
      // An error in the rest of the profile opens that section in place of the room.
      fields={
        profileForm.section === 'housing' ? <RoomFields profileForm={profileForm} /> : undefined
      }
    />
  );
}

export function EditRoomScreen() {
  return useOwnProfile().role === 'holder' ? <RoomEditor /> : <Redirect name="EditProfile" />;
}

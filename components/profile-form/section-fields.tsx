import { BasicsFields } from '@/components/profile-form/basics-fields';
import { HousingFields } from '@/components/profile-form/housing-fields';
import { LifestyleFields } from '@/components/profile-form/lifestyle-fields';
import { LocationFields } from '@/components/profile-form/location-fields';
import type { ProfileForm } from '@/hooks/profile-form/use-profile-form';

const SECTION_COMPONENTS = {
  basics: BasicsFields,
  lifestyle: LifestyleFields,
  housing: HousingFields,
  location: LocationFields,
};

/** The fields of the open section. Render it directly inside FormBody. */
export function SectionFields({ profileForm }: { profileForm: ProfileForm }) {
  const Fields = SECTION_COMPONENTS[profileForm.section];
  return <Fields profileForm={profileForm} />;
}

import { useLocalSearchParams } from 'expo-router';

import { EditProfileScreen } from '@/components/profile-form/edit-screens';

export default function EditProfileRoute() {
  const { section } = useLocalSearchParams<{ section?: string }>();
  return <EditProfileScreen initialSection={section} />;
}

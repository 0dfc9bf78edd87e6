import { useLocalSearchParams } from 'expo-router';

import { ProfileScreen } from '@/components/profiles/profile-screen';

export default function ProfileRoute() {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <ProfileScreen key={userId} userId={userId} />;
}

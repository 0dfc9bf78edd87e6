import { useLocalSearchParams } from 'expo-router';

import { ProfileScreen } from '@/components/profiles/profile-screen';

export default function ProfileRoute() {
  const { userId, sourceEventId } = useLocalSearchParams<{
    userId: string;
    sourceEventId?: string;
  }>();
  return <ProfileScreen key={userId} userId={userId} sourceEventId={sourceEventId} />;
}

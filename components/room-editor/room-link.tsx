import { RoomThumbnail } from '@/components/profiles/room-photo';
import { ListRow } from '@/components/ui/list-row';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { formatCount } from '@/utils/text/format-number';

export function RoomLink() {
  const navigation = useStackNavigation();
  const profile = useOwnProfile();
  const photoCount = profile.roomPhotoUrls.length;
  return (
    <ListRow
      title="Your room"
      subtitle={photoCount > 0 ? formatCount(photoCount, 'photo') : 'Add photos and details'}
      subtitleColor={photoCount > 0 ? 'textSecondary' : 'personAccent'}
      leading={<RoomThumbnail profile={profile} width={34} height={34} />}
      onPress={() => navigation.navigate('EditRoom')}
    />
  );
}

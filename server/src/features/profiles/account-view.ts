import { toUnicodeEmail } from '../../lib/email-address';
import type { ProfileRole } from '../../shared/profile-fields';
import { getUser } from '../accounts/users';
import type { AppContext } from '../app-context';
import { findProfileRecord, getPhotoUrl } from './profile-records';

type AccountView = {
  id: string;
  email: string;
  roles: (ProfileRole | 'host')[];
  hasProfile: boolean;
  photoUrl: string | null;
};

export function getAccountView(context: AppContext, userId: string): AccountView {
  const user = getUser(context, userId);
  const profileRecord = findProfileRecord(context, userId);
  const roles: AccountView['roles'] = [];
  if (profileRecord) roles.push(profileRecord.fields.role);
  if (user.isHost) roles.push('host');
  return {
    id: user.id,
    email: toUnicodeEmail(user.email ?? ''),
    roles,
    hasProfile: profileRecord !== undefined,
    photoUrl: getPhotoUrl(user.photoId),
  };
}

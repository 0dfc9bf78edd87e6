import {
  privacySettings,
  profileChanges,
  profiles,
  searchAreas,
} from '../../database/schema/profiles';
import { getUser } from '../accounts/users';
import { formatExportRow, type UserDataDeclaration } from '../user-data-declaration';
import { getAccountView } from './account-view';
import { findProfileRecord } from './profile-records';
import { restoreRules } from './restore-rules';

export const profileUserData: UserDataDeclaration = {
  // The cleanup job deletes each row of profileChanges once the candidate index has applied it.
  tables: [profiles, searchAreas, privacySettings, profileChanges],
  exportData(context, userId) {
    const { createdAt } = getUser(context, userId);
    const record = findProfileRecord(context, userId);
    return {
      account: formatExportRow({ ...getAccountView(context, userId), createdAt }),
      profile: record ? formatExportRow(record.fields) : null,
      searchArea: record?.searchArea ?? null,
      privacy: record ? formatExportRow(record.privacy) : null,
    };
  },
  restoreRules,
};

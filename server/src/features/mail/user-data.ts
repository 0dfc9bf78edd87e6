import { mailFailures, mailOutbox } from '../../database/schema/mail';
import type { UserDataDeclaration } from '../user-data-declaration';
import { deleteMailMentioningUser } from './mail-outbox';

export const mailUserData: UserDataDeclaration = {
  tables: [mailOutbox],
  transientTables: [mailOutbox, mailFailures],
  // A queued mail holds only data that other features export.
  exportData: () => ({}),
  purgeData: (context, user) => deleteMailMentioningUser(context, user.id),
};

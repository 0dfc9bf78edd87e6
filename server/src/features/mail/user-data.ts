import { mailOutbox } from '../../database/schema/mail';
import type { UserDataDeclaration } from '../user-data-declaration';

export const mailUserData: UserDataDeclaration = {
  tables: [mailOutbox],
  transientTables: [mailOutbox],
  // A queued mail holds only data that other features export.
  exportData: () => ({}),
};

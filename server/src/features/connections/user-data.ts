import { eq } from 'drizzle-orm';

import { blocks, followHistory, follows, orphanedBlocks } from '../../database/schema/connections';
import { formatExportRows, type UserDataDeclaration } from '../user-data-declaration';

export const connectionUserData: UserDataDeclaration = {
  tables: [follows, followHistory, blocks, orphanedBlocks],
  exportData: ({ database }, userId) => ({
    follows: formatExportRows(
      database.select().from(follows).where(eq(follows.followerId, userId)),
    ),
    blocks: formatExportRows(database.select().from(blocks).where(eq(blocks.blockerId, userId))),
  }),
};

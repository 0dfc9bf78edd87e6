import type { Database } from '../../database/connection';
import { blocks, orphanedBlocks } from '../../database/schema/connections';
import { findUser } from '../accounts/users';
import type { AppContext } from '../app-context';
import { blockUser } from './blocks';

type Block = typeof blocks.$inferSelect;

function listBlocks(database: Database): Block[] {
  return database.select().from(blocks).union(database.select().from(orphanedBlocks)).all();
}

function getBlockKey({ blockerId, targetId }: Block): string {
  return `${blockerId} ${targetId}`;
}

function mergeBlocks(context: AppContext, laterDatabase: Database): number {
  const restoredKeys = new Set(listBlocks(context.database).map(getBlockKey));
  const newBlocks = listBlocks(laterDatabase).filter(
    (block) => !restoredKeys.has(getBlockKey(block)) && findUser(context, block.blockerId),
  );
  for (const { blockerId, targetId } of newBlocks) blockUser(context, blockerId, targetId);
  return newBlocks.length;
}

export const restoreRules = { blockCount: mergeBlocks };

import type { AppContext } from '../features/app-context';
import { formatTimestamp } from '../lib/clock';
import { USER_DATA_DECLARATIONS } from './declarations';

export async function exportAccount(context: AppContext, userId: string) {
  const accountExport = { exportedAt: formatTimestamp(context.clock.now()) };
  // Every declaration reads its rows before the first await, so the export is one snapshot.
  const sections = await Promise.all(
    USER_DATA_DECLARATIONS.map(async (declaration) => declaration.exportData(context, userId)),
  );
  for (const section of sections) Object.assign(accountExport, section);
  return accountExport;
}

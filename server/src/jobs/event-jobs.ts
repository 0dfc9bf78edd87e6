import type { AppContext } from '../features/app-context';
import { cancelEvent, listEventsOfRevokedHosts } from '../features/event-editor/event-lifecycle';

export function cancelEventsOfRevokedHosts(context: AppContext): void {
  for (const event of listEventsOfRevokedHosts(context)) {
    context.transactions.run(() => cancelEvent(context, event));
  }
}

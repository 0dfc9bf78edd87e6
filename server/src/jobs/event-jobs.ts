import type { AppContext } from '../features/app-context';
import { cancelEvent, listEventsOfRevokedHosts } from '../features/event-editor/event-lifecycle';
import {
  enforceTakedown,
  listEventsAwaitingTakedown,
} from '../features/event-editor/event-takedown';

export function enforceTakedowns(context: AppContext): void {
  for (const event of listEventsAwaitingTakedown(context)) {
    context.transactions.run(() => enforceTakedown(context, event));
  }
}

export function cancelEventsOfRevokedHosts(context: AppContext): void {
  for (const event of listEventsOfRevokedHosts(context)) {
    context.transactions.run(() => cancelEvent(context, event));
  }
}

import type { AppContext } from '../features/app-context';
import { cancelEvent, listEventsOfRevokedHosts } from '../features/event-editor/event-lifecycle';
import {
  enforceTakedown,
  listEventsAwaitingTakedown,
} from '../features/event-editor/event-takedown';
import { runRowTransaction } from './row-transaction';

export function enforceTakedowns(context: AppContext): void {
  for (const event of listEventsAwaitingTakedown(context)) {
    runRowTransaction(context, () => enforceTakedown(context, event));
  }
}

export function cancelEventsOfRevokedHosts(context: AppContext): void {
  for (const event of listEventsOfRevokedHosts(context)) {
    runRowTransaction(context, () => cancelEvent(context, event));
  }
}

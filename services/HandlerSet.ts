export type Unsubscribe = () => void;

export class HandlerSet<Value = void> {
  private readonly handlers = new Set<(value: Value) => void>();

  addHandler(handler: (value: Value) => void): Unsubscribe {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  callHandlers(value: Value): void {
    for (const handler of this.handlers) handler(value);
  }
}

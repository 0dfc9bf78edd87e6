export function scheduleIdleTask(task: () => void): () => void {
  const handle = requestIdleCallback(task);
  return () => cancelIdleCallback(handle);
}

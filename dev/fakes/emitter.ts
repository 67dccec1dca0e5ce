/** A set of listeners, for fakes that deliver events. */
export function createEmitter<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    hasListeners: () => listeners.size > 0,
    emit: (event: Event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener: (event: Event) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

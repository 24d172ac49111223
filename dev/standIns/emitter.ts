import type {Unsubscribe} from '@/shared/services/subscription';

interface Emitter<Event> {
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
  emit: (event: Event) => void;
}

/** With `isBuffered`, events without a listener are kept for the first one. */
export function createEmitter<Event>({
  isBuffered = false,
} = {}): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  const bufferedEvents: Event[] = [];

  return {
    subscribe(listener) {
      listeners.add(listener);
      bufferedEvents.splice(0).forEach(event => listener(event));
      return () => void listeners.delete(listener);
    },
    emit(event) {
      if (isBuffered && listeners.size === 0) {
        bufferedEvents.push(event);
      }
      listeners.forEach(listener => listener(event));
    },
  };
}

import { createDateKey } from '../domain/dateKey';
import type { Clock } from './AppServices';

/**
 * Hermes caches the UTC offset for the life of the process, so after travel the Date getters can
 * return the wrong day. A newly constructed DateTimeFormat reads the current zone. Each part has
 * its own formatter because formatToParts is unreliable on iOS.
 */
function readLocalPart(date: Date, part: 'year' | 'month' | 'day'): number {
  return Number(new Intl.DateTimeFormat('en-US', { [part]: 'numeric' }).format(date));
}

export const systemClock: Clock = {
  getNow: () => new Date(),

  getToday() {
    const now = new Date();
    return createDateKey(
      readLocalPart(now, 'year'),
      readLocalPart(now, 'month'),
      readLocalPart(now, 'day'),
    );
  },
};

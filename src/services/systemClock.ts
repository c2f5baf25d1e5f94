import { createDateKey } from '../domain/dateKey';
import type { Clock } from './AppServices';

export const systemClock: Clock = {
  getNow: () => new Date(),

  // Hermes caches the UTC offset for the life of the process, so after travel the Date getters
  // can return the wrong day. A newly constructed DateTimeFormat reads the current zone.
  getToday() {
    const formatter = new Intl.DateTimeFormat('en-US', {
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
    });
    const [month, day, year] = formatter.format(new Date()).split('/');
    return createDateKey(Number(year), Number(month), Number(day));
  },
};

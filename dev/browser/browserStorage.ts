/* eslint-disable @typescript-eslint/require-await -- async turns localStorage's exceptions into rejections. */
import type { KeyValueStorage } from '../../src/services/AppServices';

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

import type {StorageService} from '../../src/services/StorageService';

export function createFakeStorage() {
  const values = new Map<string, string>();
  const storage: StorageService = {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
  };
  return {...storage, values};
}

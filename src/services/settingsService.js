import { getSettings } from '../db/settingsRepository';

export function createSettingsService({ database }) {
  return {
    get: () => database.read(getSettings),
  };
}

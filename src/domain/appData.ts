import { findProfile, type Profile } from './profile';
import type { Settings } from './settings';

export interface AppData {
  profiles: Profile[];
  settings: Settings;
}

/** The profile `boundProfileId`, or the active profile if that id is null or unknown. */
export function resolveProfile(
  { profiles, settings }: AppData,
  boundProfileId: string | null,
): Profile | null {
  return findProfile(profiles, boundProfileId) ?? findProfile(profiles, settings.activeProfileId);
}

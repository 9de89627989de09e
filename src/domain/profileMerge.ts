import type { Profile } from './profile';

export interface ProfileMerge {
  added: Profile[];
  updated: Profile[];
}

/** Selects the `incomingProfiles` that are new, or have a later `updatedAt` than the local one. */
export function planProfileMerge(
  localProfiles: readonly Profile[],
  incomingProfiles: readonly Profile[],
): ProfileMerge {
  const localProfilesById = new Map(localProfiles.map((profile) => [profile.id, profile]));
  const merge: ProfileMerge = { added: [], updated: [] };
  for (const profile of incomingProfiles) {
    const localProfile = localProfilesById.get(profile.id);
    if (!localProfile) {
      merge.added.push(profile);
    } else if (Date.parse(profile.updatedAt) > Date.parse(localProfile.updatedAt)) {
      merge.updated.push(profile);
    }
  }
  return merge;
}

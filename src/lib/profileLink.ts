/** Uses the URL scheme that app.json declares. */
const PROFILE_LINK_PREFIX = 'daywave://today?';

export function createProfileLink(profileId: string): string {
  return PROFILE_LINK_PREFIX + new URLSearchParams({ profileId }).toString();
}

/** The profile id in `url`, or null if `url` is not a profile link. */
export function parseProfileLink(url: string): string | null {
  if (!url.startsWith(PROFILE_LINK_PREFIX)) return null;
  return new URLSearchParams(url.slice(PROFILE_LINK_PREFIX.length)).get('profileId');
}

import type { Settings } from '@/domain/settings';

const query = new URLSearchParams(window.location.search);

/** The URL parameters of the preview; see docs/development.md. */
export const parameters = {
  sample: query.get('sample'),
  city: query.get('city'),
  settings: JSON.parse(query.get('settings') ?? '{}') as Partial<Settings>,
  fail: query.get('fail'),
  fontScale: Number(query.get('fontScale') ?? 1),
  frame: query.get('frame') ?? 'on',
};

export const PRIMARY_KEYS = ['physical', 'emotional', 'intellectual'] as const;
export const SECONDARY_KEYS = ['intuitive', 'aesthetic', 'awareness', 'spiritual'] as const;
export const COMPOSITE_KEYS = [
  'passion',
  'wisdom',
  'mastery',
  'perception',
  'psychic',
  'success',
] as const;
export const PERIODIC_KEYS = [...PRIMARY_KEYS, ...SECONDARY_KEYS] as const;
export const RHYTHM_KEYS = [...PERIODIC_KEYS, ...COMPOSITE_KEYS] as const;

export type PrimaryKey = (typeof PRIMARY_KEYS)[number];
export type PeriodicKey = (typeof PERIODIC_KEYS)[number];
type CompositeKey = (typeof COMPOSITE_KEYS)[number];
export type RhythmKey = (typeof RHYTHM_KEYS)[number];

/** A rhythm, or the average of the primary rhythms. */
export type MeasureKey = RhythmKey | 'average';

export const RHYTHM_GROUPS = [
  { kind: 'primary', keys: PRIMARY_KEYS },
  { kind: 'secondary', keys: SECONDARY_KEYS },
  { kind: 'composite', keys: COMPOSITE_KEYS },
] as const;

type RhythmKind = (typeof RHYTHM_GROUPS)[number]['kind'];

export const PERIOD_DAYS: Record<PeriodicKey, number> = {
  physical: 23,
  emotional: 28,
  intellectual: 33,
  intuitive: 38,
  aesthetic: 43,
  awareness: 48,
  spiritual: 53,
};

/** A composite rhythm is the mean of two periodic rhythms. */
const COMPOSITE_COMPONENTS: Record<CompositeKey, readonly [PeriodicKey, PeriodicKey]> = {
  passion: ['physical', 'emotional'],
  wisdom: ['emotional', 'intellectual'],
  mastery: ['physical', 'intellectual'],
  perception: ['physical', 'intuitive'],
  psychic: ['emotional', 'intuitive'],
  success: ['intellectual', 'intuitive'],
};

export function isCompositeKey(key: RhythmKey): key is CompositeKey {
  return key in COMPOSITE_COMPONENTS;
}

export function isPrimaryKey(key: RhythmKey): key is PrimaryKey {
  return PRIMARY_KEYS.some((primaryKey) => primaryKey === key);
}

export function getRhythmKind(key: RhythmKey): RhythmKind {
  if (isPrimaryKey(key)) return 'primary';
  return isCompositeKey(key) ? 'composite' : 'secondary';
}

/** The periodic rhythms whose mean is the measure `key`. */
export function getComponentKeys(key: MeasureKey): readonly PeriodicKey[] {
  if (key === 'average') return PRIMARY_KEYS;
  return isCompositeKey(key) ? COMPOSITE_COMPONENTS[key] : [key];
}

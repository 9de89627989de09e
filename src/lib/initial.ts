// Hermes has no Intl.Segmenter. This matches a flag, or one code point with the combining marks,
// skin tones and zero-width-joined code points that follow it.
const FIRST_GRAPHEME = /^(?:[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*)/u;

/** The first user-perceived character of `name` in upper case, or "" for a blank `name`. */
export function getInitial(name: string): string {
  return FIRST_GRAPHEME.exec(name.trim())?.[0].toUpperCase() ?? '';
}

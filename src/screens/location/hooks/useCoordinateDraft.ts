import { useState } from 'react';

import { useFormatter } from '@/contexts/useFormatter';
import {
  type Axis,
  findExplicitSign,
  parseLatitude,
  parseLongitude,
  removeExplicitSign,
  type Sign,
} from '@/domain/coordinates';

const PARSERS = { latitude: parseLatitude, longitude: parseLongitude };

export type CoordinateDraft = ReturnType<typeof useCoordinateDraft>;

/** The text and hemisphere of one coordinate. A sign in the text overrides the hemisphere control. */
export function useCoordinateDraft(axis: Axis, savedDegrees: number | null) {
  const { formatNumber } = useFormatter();
  const [initialDraft] = useState<{ text: string; sign: Sign }>({
    text: savedDegrees === null ? '' : formatNumber(Math.abs(savedDegrees)),
    sign: savedDegrees !== null && savedDegrees < 0 ? -1 : 1,
  });
  const [{ text, sign }, setDraft] = useState(initialDraft);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const result = PARSERS[axis](text, sign);

  /** Returns the degrees. If the text is invalid, shows the error and returns null. */
  const submitDraft = () => {
    setIsErrorShown(true);
    return result.ok ? result.value : null;
  };

  return {
    axis,
    text,
    sign: findExplicitSign(axis, text) ?? sign,
    error: isErrorShown && !result.ok ? result.error : null,
    hasChanges: text !== initialDraft.text || sign !== initialDraft.sign,
    changeText: (nextText: string) => setDraft({ text: nextText, sign }),
    changeSign: (nextSign: Sign) => setDraft({ text: removeExplicitSign(text), sign: nextSign }),
    submitDraft,
  };
}

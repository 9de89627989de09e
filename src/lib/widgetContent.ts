import { type AppData, resolveProfile } from '@/domain/appData';
import { type Biorhythm, findBiorhythm } from '@/domain/biorhythm';
import { calculateMoonPhaseOnDate, type MoonPhaseName } from '@/domain/moon';
import type { PaletteId } from '@/domain/settings';
import { getMoonRotationDegrees } from '@/theme/moonImages';
import type { WidgetColors } from '@/theme/widgetThemes';

import type { ContentContext } from './contentContext';
import { describeCriticalDay, describeValue, describeValues, joinParts } from './descriptions';
import { createProfileLink } from './profileLink';

interface MessageContent {
  kind: 'message';
  title: string;
  hint: string;
  accessibilityLabel: string;
}

export interface ProfileContent {
  kind: 'profile';
  name: string;
  dateLabel: string;
  biorhythm: Biorhythm;
  averageLabel: string;
  criticalLabel: string | null;
  moon: { phaseName: MoonPhaseName; label: string; rotationDegrees: number };
  paletteId: PaletteId;
  accessibilityLabel: string;
  link: string;
}

export type WidgetContent = MessageContent | ProfileContent;

/** A widget's provider name and its size in density-independent pixels. */
export interface WidgetFrame {
  widgetName: string;
  width: number;
  height: number;
}

export interface WidgetViewProps {
  content: WidgetContent;
  colors: WidgetColors;
  frame: WidgetFrame;
}

/** The size of a widget on a typical launcher grid, for previews. */
export function getDefaultWidgetFrame(widgetName: string): WidgetFrame {
  return { widgetName, width: widgetName === 'Wide' ? 330 : 160, height: 160 };
}

function createMessageContent(title: string, hint: string): MessageContent {
  return { kind: 'message', title, hint, accessibilityLabel: joinParts([title, hint]) };
}

export function createWidgetContent(
  appData: AppData,
  boundProfileId: string | null,
  { today, timeZone, t, formatter }: Omit<ContentContext, 'now'>,
): WidgetContent {
  const profile = resolveProfile(appData, boundProfileId);
  if (!profile) return createMessageContent(t('widget.noProfile'), t('widget.noProfileHint'));
  const biorhythm = findBiorhythm(profile.birthDate, today);
  if (!biorhythm) return createMessageContent(profile.name, t('widget.noValues'));

  const { phaseName } = calculateMoonPhaseOnDate(today, timeZone);
  return {
    kind: 'profile',
    name: profile.name,
    dateLabel: formatter.formatDayAndMonth(today),
    biorhythm,
    averageLabel: describeValue(t, 'average', biorhythm.average),
    criticalLabel: biorhythm.critical.length > 0 ? t('criticalDay.single') : null,
    moon: {
      phaseName,
      label: t(`moon.phases.${phaseName}`),
      rotationDegrees: getMoonRotationDegrees(appData.settings),
    },
    paletteId: appData.settings.paletteId,
    accessibilityLabel: joinParts([
      profile.name,
      formatter.formatWeekdayDate(today),
      ...describeValues(t, biorhythm),
      describeCriticalDay(t, biorhythm.critical),
    ]),
    link: createProfileLink(profile.id),
  };
}

export function createWidgetErrorContent({ t }: ContentContext): WidgetContent {
  return createMessageContent(t('widget.error'), t('widget.errorHint'));
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/components/DiscardDialog';
import { InlineError } from '@/components/InlineError';
import { SaveFooter } from '@/components/SaveFooter';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Caption } from '@/components/Text';
import { useAppData } from '@/contexts/useAppData';
import {
  createCityLocationSettings,
  createManualLocationSettings,
  type LocationSettings,
} from '@/domain/settings';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { ScreenLayout } from '@/layouts/Screen.layout';

import { CitySearch } from './components/CitySearch';
import { CoordinateField } from './components/CoordinateField';
import { CurrentLocation } from './components/CurrentLocation';
import { useCoordinateDraft } from './hooks/useCoordinateDraft';

const MODES = ['list', 'manual'] as const;

export function LocationScreen() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useAppData();
  const [mode, setMode] = useState(settings.locationMode);
  const latitude = useCoordinateDraft('latitude', settings.manualLat);
  const longitude = useCoordinateDraft('longitude', settings.manualLon);
  const { status, runAction } = useAsyncAction();
  const leaveGuard = useLeaveGuard({
    hasChanges: latitude.hasChanges || longitude.hasChanges,
    isComplete: status === 'succeeded',
  });

  const saveLocation = (locationSettings: LocationSettings) =>
    runAction(() => updateSettings(locationSettings));

  const saveCoordinates = () => {
    const lat = latitude.submitDraft();
    const lon = longitude.submitDraft();
    if (lat !== null && lon !== null) saveLocation(createManualLocationSettings({ lat, lon }));
  };

  const modeControl = (
    <SegmentedControl
      label={t('location.method')}
      values={MODES}
      selectedValue={mode}
      onSelect={setMode}
      getLabel={(value) => t(`location.modes.${value}`)}
    />
  );

  return (
    <>
      {mode === 'list' ? (
        <ScreenLayout
          title={t('location.title')}
          isScrollable={false}
          footer={status === 'failed' && <InlineError message={t('errors.write')} />}
        >
          <CitySearch
            header={modeControl}
            onSelect={(city) => saveLocation(createCityLocationSettings(city))}
            onEnterCoordinates={() => setMode('manual')}
          />
        </ScreenLayout>
      ) : (
        <ScreenLayout
          title={t('location.title')}
          footer={<SaveFooter hasFailed={status === 'failed'} onSave={saveCoordinates} />}
        >
          {modeControl}
          <CoordinateField draft={latitude} />
          <CoordinateField draft={longitude} />
          <Caption className="px-1.5">{t('location.coordinatesHint')}</Caption>
          <CurrentLocation />
        </ScreenLayout>
      )}
      <DiscardDialog guard={leaveGuard} />
    </>
  );
}

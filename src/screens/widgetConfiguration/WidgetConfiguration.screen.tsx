import X from 'lucide-react-native/icons/x';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { FailureNotice } from '@/components/FailureNotice';
import { IconButton } from '@/components/IconButton';
import { SectionCaption } from '@/components/list/ListSection';
import { VirtualRow } from '@/components/list/VirtualRow';
import { ProfileChoiceRow } from '@/components/profiles/ProfileChoiceRow';
import { SaveFooter } from '@/components/SaveFooter';
import { Caption } from '@/components/Text';
import { useAppData } from '@/contexts/useAppData';
import { useServices } from '@/contexts/useServices';
import { useStoredValue } from '@/contexts/useStoredValue';
import { resolveWidgetConfig, type WidgetConfig } from '@/domain/widgetConfig';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { useContentStyle } from '@/layouts/useContentStyle';
import type { WidgetViewProps } from '@/lib/widgetContent';

import { LivePreview } from './components/LivePreview';
import { ThemePicker } from './components/ThemePicker';

export interface WidgetConfigurationProps {
  widgetId: number;
  widgetName: string;
  WidgetPreview: ComponentType<WidgetViewProps>;
  /** Called once, after the configuration is stored. */
  onSaved: () => Promise<void>;
  onCancel: () => void;
}

export function WidgetConfigurationScreen({
  widgetId,
  widgetName,
  WidgetPreview,
  onSaved,
  onCancel,
}: WidgetConfigurationProps) {
  const { t } = useTranslation();
  const { repository } = useServices();
  const { profiles } = useAppData();
  const contentStyle = useContentStyle({ hasFooter: true });
  const {
    value: storedConfigs,
    hasReadFailed,
    retryRead,
  } = useStoredValue(repository.readWidgetConfigs);
  const [changes, setChanges] = useState<Partial<WidgetConfig>>({});
  const { status, runAction } = useAsyncAction();

  if (!storedConfigs) {
    return hasReadFailed ? (
      <FailureNotice operation="read" onRetry={retryRead} />
    ) : (
      <ScreenLayout title={t('widget.title')} isRoot />
    );
  }

  const config = { ...resolveWidgetConfig(storedConfigs, widgetId), ...changes };
  const saveConfig = async () => {
    await repository.saveWidgetConfig(config);
    await onSaved();
  };

  return (
    <ScreenLayout
      title={t('widget.title')}
      isRoot
      isScrollable={false}
      actions={<IconButton icon={X} label={t('actions.cancel')} onPress={onCancel} />}
      footer={<SaveFooter hasFailed={status === 'failed'} onSave={() => runAction(saveConfig)} />}
    >
      <FlatList
        data={[null, ...profiles]}
        keyExtractor={(profile) => profile?.id ?? ''}
        contentContainerStyle={contentStyle}
        windowSize={5}
        ListHeaderComponent={
          <View className="gap-4">
            <LivePreview config={config} widgetName={widgetName} WidgetPreview={WidgetPreview} />
            <ThemePicker
              selectedTheme={config.theme}
              onSelect={(theme) => setChanges({ ...changes, theme })}
            />
            <SectionCaption>{t('profiles.profile')}</SectionCaption>
          </View>
        }
        ListFooterComponent={
          profiles.length === 0 ? (
            <Caption className="p-2">{t('widget.noProfilesNote')}</Caption>
          ) : null
        }
        renderItem={({ item: profile, index }) => (
          <VirtualRow index={index} rowCount={profiles.length + 1}>
            <ProfileChoiceRow
              profile={profile}
              isSelected={(profile?.id ?? null) === config.profileId}
              onSelect={(profileId) => setChanges({ ...changes, profileId })}
            />
          </VirtualRow>
        )}
      />
    </ScreenLayout>
  );
}

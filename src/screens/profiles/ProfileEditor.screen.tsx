import type { StaticScreenProps } from '@react-navigation/native';
import { TextField } from 'heroui-native/text-field';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { DiscardDialog } from '@/components/DiscardDialog';
import { FormError, FormInput, FormLabel } from '@/components/FormInput';
import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
import { SaveFooter } from '@/components/SaveFooter';
import { useAppData } from '@/contexts/useAppData';
import { findProfile } from '@/domain/profile';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { ScreenLayout } from '@/layouts/Screen.layout';

import { BirthDateField } from './components/BirthDateField';
import { BirthTimeField } from './components/BirthTimeField';
import { ColorField } from './components/ColorField';
import { DeleteProfileButton } from './components/DeleteProfileButton';
import { useProfileDraft } from './hooks/useProfileDraft';

export function ProfileEditorScreen({ route }: StaticScreenProps<{ profileId: string | null }>) {
  const { t } = useTranslation();
  const { profiles, saveProfile, deleteProfile } = useAppData();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  // State keeps the screen unchanged while it closes after a deletion.
  const [profile] = useState(() => findProfile(profiles, route.params.profileId));
  const { draft, hasChanges, validBirthDate, nameError, birthDateError, changeDraft, submitDraft } =
    useProfileDraft(profile);
  const { status, runAction } = useAsyncAction();
  const leaveGuard = useLeaveGuard({ hasChanges, isComplete: status === 'succeeded' });

  const saveDraft = () => {
    const fields = submitDraft();
    if (fields) runAction(() => saveProfile(fields, profile));
    else scrollViewRef.current?.scrollTo({ y: 0 });
  };

  return (
    <ScreenLayout
      title={t(profile ? 'editor.editTitle' : 'profiles.add')}
      scrollViewRef={scrollViewRef}
      footer={<SaveFooter hasFailed={status === 'failed'} onSave={saveDraft} />}
    >
      <View className="items-center">
        <ProfileAvatar profile={draft} size={84} />
      </View>
      <TextField>
        <FormLabel label={t('editor.name')} />
        <FormInput
          label={t('editor.name')}
          value={draft.name}
          onChangeText={(name) => changeDraft({ name })}
          isInvalid={nameError !== null}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <FormError message={nameError && t(`profileErrors.${nameError}`)} />
      </TextField>
      <BirthDateField
        fields={draft}
        validDate={validBirthDate}
        error={birthDateError}
        onChange={changeDraft}
      />
      <BirthTimeField time={draft.birthTime} onChange={(birthTime) => changeDraft({ birthTime })} />
      <ColorField selectedColor={draft.color} onChange={(color) => changeDraft({ color })} />
      {profile && (
        <DeleteProfileButton
          name={profile.name}
          onDelete={() => runAction(() => deleteProfile(profile.id))}
        />
      )}
      <DiscardDialog guard={leaveGuard} />
    </ScreenLayout>
  );
}

import { FieldError } from 'heroui-native/field-error';
import { Input } from 'heroui-native/input';
import { cn } from 'heroui-native/utils';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, Text } from './Text';

export function FormLabel({ label, isOptional = false }: { label: string; isOptional?: boolean }) {
  const { t } = useTranslation();
  return (
    <Text className="px-1.5 font-medium">
      {label}
      {isOptional && <Caption> {t('editor.optional')}</Caption>}
    </Text>
  );
}

interface FormInputProps extends ComponentProps<typeof Input> {
  label: string;
  isInvalid: boolean;
}

export function FormInput({ label, isInvalid, ...props }: FormInputProps) {
  return (
    <Input
      aria-label={label}
      isInvalid={isInvalid}
      autoCorrect={false}
      className={cn(
        'w-full border-[1.5px] text-[length:var(--text-base)]',
        isInvalid ? 'border-danger' : 'border-border focus:border-accent',
      )}
      {...props}
    />
  );
}

/** Renders nothing if `message` is null. */
export function FormError({ message }: { message: string | null }) {
  return (
    <FieldError
      accessible
      role="alert"
      aria-live="polite"
      isInvalid={message !== null}
      classNames={{ text: 'px-1.5 text-danger-soft-foreground' }}
    >
      {message}
    </FieldError>
  );
}

import { useToast } from 'heroui-native/toast';

import { logError } from '@/lib/logError';

/** Returns a function that logs `error` and shows `message`. */
export function useErrorToast(): (message: string, error: unknown) => void {
  const { toast } = useToast();
  return (message, error) => {
    logError(error);
    toast.show({ variant: 'danger', label: message });
  };
}

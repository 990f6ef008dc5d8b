import { useMutation } from '@tanstack/react-query';

import { useShowToast } from '@/components/ui/Toast';
import { getErrorMessage } from '@/lib/i18n/error-message';

import { useTranslation } from './translation';

/** A mutation that shows the reason for its failure in a toast. */
export function useSaveMutation<Input = void, Result = void>(
  save: (input: Input) => Promise<Result>,
) {
  const { t } = useTranslation();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: save,
    onError: (error) => showToast('error', getErrorMessage(error, t)),
  });
}

import type { ComponentProps } from 'react';

import { useGoBack } from '@/hooks/navigation';
import { useTranslation } from '@/hooks/translation';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenContent } from './Screen';

/** Replaces the content of a screen whose subject is missing or read-only, and leads back. */
export function UnavailableState(stateProps: Omit<ComponentProps<typeof EmptyState>, 'children'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <ScreenContent>
      <EmptyState {...stateProps}>
        <Button label={t('common.back')} onPress={goBack} />
      </EmptyState>
    </ScreenContent>
  );
}

import type { ReactNode } from 'react';

import { colors } from '@/constants/colors';
import { useTranslation } from '@/hooks/translation';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isConfirming?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks for confirmation before an action that discards data. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isConfirming,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  const buttons = (
    <>
      <Button variant="danger" label={confirmLabel} isLoading={isConfirming} onPress={onConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );

  return (
    <Sheet title={title} onClose={onCancel} footer={buttons}>
      <AppText color={colors.textSecondary}>{message}</AppText>
      {children}
    </Sheet>
  );
}

import { useRouter } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/colors';
import { useRetryMutation } from '@/hooks/sync';
import { useTranslation } from '@/hooks/translation';

interface SyncFirstSheetProps {
  isDownloading: boolean;
  onDownload: () => void;
  onClose: () => void;
}

export function SyncFirstSheet({ isDownloading, onDownload, onClose }: SyncFirstSheetProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const retry = useRetryMutation();

  function openQueue(): void {
    onClose();
    router.navigate('/sync');
  }

  const buttons = (
    <>
      <Button
        icon="cloud-upload-outline"
        label={t('route.syncFirst.confirm')}
        isLoading={retry.isPending || isDownloading}
        onPress={() => retry.mutate(undefined, { onSuccess: onDownload })}
      />
      <Button variant="secondary" label={t('route.syncFirst.openQueue')} onPress={openQueue} />
    </>
  );

  return (
    <Sheet title={t('route.syncFirst.title')} onClose={onClose} footer={buttons}>
      <AppText color={colors.textSecondary}>{t('route.syncFirst.message')}</AppText>
      {retry.isSuccess && !isDownloading && (
        <Banner tone="warning" icon="cloud-offline" message={t('route.syncFirst.stillBlocked')} />
      )}
    </Sheet>
  );
}

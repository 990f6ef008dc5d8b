import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/services';
import { useTranslation } from '@/hooks/translation';
import { logError } from '@/lib/device/error-log';

interface CameraAccessNoticeProps {
  /** True while the system would still show its permission dialog. */
  canRequest: boolean;
  onRequest: () => void;
}

export function CameraAccessNotice({ canRequest, onRequest }: CameraAccessNoticeProps) {
  const { t } = useTranslation();
  const { system } = useServices();

  return (
    <>
      <Banner
        tone="warning"
        icon="camera"
        message={t('photos.cameraDenied')}
        action={{
          label: t('common.openSettings'),
          onPress: () => void system.openAppSettings().catch(logError),
        }}
      />
      {canRequest && (
        <Button
          variant="secondary"
          size="compact"
          label={t('photos.allowCamera')}
          onPress={onRequest}
        />
      )}
    </>
  );
}

import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useShowToast } from '@/components/ui/Toast';
import { useServices } from '@/context/services';
import { useSession } from '@/context/session';
import type { Draft } from '@/lib/db/drafts';
import { capturePhoto, recoverPendingPhoto, type CaptureDetails } from '@/lib/db/photo-capture';

import { useSaveMutation } from './save-mutation';
import { useSystemAccessQuery } from './system-access';
import { useTranslation } from './translation';

export function usePhotoCapture(draft: Draft) {
  const session = useSession();
  const services = useServices();
  const { data: permission, refetch } = useSystemAccessQuery(
    'camera',
    services.camera.getPermission,
  );

  const captureMutation = useSaveMutation(async (details: CaptureDetails) => {
    if ((await services.camera.requestPermission()) === 'granted') {
      await capturePhoto(session, services, draft.id, details);
    } else {
      await refetch();
    }
  });

  return { permission, captureMutation };
}

/** After Android ended the app during a capture, stores that photo and reopens its form. */
export function usePendingPhotoRecovery(): void {
  const session = useSession();
  const services = useServices();
  const router = useRouter();
  const { t } = useTranslation();
  const showToast = useShowToast();

  const { mutate: startRecovery } = useSaveMutation(async () => {
    const visitId = await recoverPendingPhoto(session, services);

    if (visitId !== null) {
      showToast('success', t('photos.recovered'));
      router.navigate(`/visit/${visitId}/procedure`);
    }
  });

  useEffect(() => startRecovery(), [startRecovery]);
}

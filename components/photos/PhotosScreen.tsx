import { useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import { useLiveLocation } from '@/hooks/live-location';
import { usePhotoCapture } from '@/hooks/photo-capture';
import { useTranslation } from '@/hooks/translation';
import type { PhotoTag } from '@/lib/api/generated';
import { zPhotoTag } from '@/lib/api/generated/zod.gen';
import type { Draft } from '@/lib/db/drafts';
import { MAX_PHOTO_COUNT } from '@/lib/domain/procedure-form';

import { CameraAccessNotice } from './CameraAccessNotice';
import { PhotoGrid } from './PhotoGrid';

export function PhotosScreen({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { fix } = useLiveLocation({ shouldPrompt: false });
  const { permission, captureMutation } = usePhotoCapture(draft);
  const [tag, setTag] = useState<PhotoTag>('facade');
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  const photoCount = draft.photos.length;
  const isFull = photoCount >= MAX_PHOTO_COUNT;
  const isCameraDenied = permission === 'denied' || permission === 'blocked';

  const takePhoto = () => captureMutation.mutate({ tag, point: fix });

  function revealNewestPhoto() {
    if (!captureMutation.isIdle && !isCameraDenied) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <Screen>
      <StackHeader
        title={t('photos.title')}
        subtitle={t('photos.count', { photoCount, maximum: MAX_PHOTO_COUNT })}
      />
      <ScreenContent ref={scrollRef} onContentSizeChange={revealNewestPhoto}>
        {isCameraDenied && (
          <CameraAccessNotice canRequest={permission === 'denied'} onRequest={takePhoto} />
        )}
        {photoCount === 0 ? (
          <EmptyState
            icon="camera-outline"
            title={t('photos.empty.title')}
            message={t('photos.empty.message')}
          />
        ) : (
          <PhotoGrid photos={draft.photos} />
        )}
      </ScreenContent>
      <ScreenFooter>
        {isFull ? (
          <Banner
            tone="info"
            icon="images"
            message={t('photos.limitReached', { maximum: MAX_PHOTO_COUNT })}
          />
        ) : (
          <SegmentedControl
            label={t('photos.tag')}
            options={zPhotoTag.options.map((value) => ({
              value,
              label: t(`terms.photoTag.${value}`),
            }))}
            value={tag}
            onChange={setTag}
          />
        )}
        <Button
          icon="camera"
          label={t('photos.takePhoto')}
          isDisabled={isCameraDenied || isFull}
          isLoading={captureMutation.isPending}
          onPress={takePhoto}
        />
      </ScreenFooter>
    </Screen>
  );
}

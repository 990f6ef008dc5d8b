import type { StyleProp, ViewStyle } from 'react-native';

import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenPhoto } from '@/hooks/photo-viewer';
import { useTranslation } from '@/hooks/translation';
import type { StoredPhoto } from '@/lib/db/photos';

interface PhotoButtonProps {
  photo: StoredPhoto;
  /** The photo's position in its procedure, starting at 1. */
  number: number;
  style: StyleProp<ViewStyle>;
}

/** A thumbnail that opens the viewer. */
export function PhotoButton({ photo, number, style }: PhotoButtonProps) {
  const { t } = useTranslation();
  const openPhoto = useOpenPhoto();

  return (
    <Touchable
      aria-label={t('photos.openNumbered', { number, tag: t(`terms.photoTag.${photo.tag}`) })}
      onPress={() => openPhoto(photo)}
    >
      <PhotoThumbnail photo={photo} style={style} />
    </Touchable>
  );
}

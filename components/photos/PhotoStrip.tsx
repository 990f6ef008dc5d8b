import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { radius, SCREEN_GUTTER, spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import type { StoredPhoto } from '@/lib/db/photos';
import { MAX_PHOTO_COUNT } from '@/lib/domain/procedure-form';

import { PhotoButton } from './PhotoButton';

const TILE_SIZE = 80;

interface PhotoStripProps {
  photos: StoredPhoto[];
  onOpenPhotos: () => void;
}

export function PhotoStrip({ photos, onOpenPhotos }: PhotoStripProps) {
  const { t } = useTranslation();
  const isFull = photos.length >= MAX_PHOTO_COUNT;
  const countText = t('photos.count', { photoCount: photos.length, maximum: MAX_PHOTO_COUNT });

  return (
    <Section title={`${t('photos.title')} · ${countText}`}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        <Touchable
          aria-label={t(isFull ? 'photos.viewAll' : 'photos.takePhotos')}
          onPress={onOpenPhotos}
          style={styles.openTile}
        >
          <Icon name={isFull ? 'images' : 'camera'} size={24} />
          <AppText variant="control">{t(isFull ? 'photos.viewAll' : 'photos.take')}</AppText>
        </Touchable>
        {photos.map((photo, index) => (
          <PhotoButton key={photo.id} photo={photo} number={index + 1} style={styles.thumbnail} />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SCREEN_GUTTER },
  tiles: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER },
  openTile: {
    minWidth: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  thumbnail: { width: TILE_SIZE, borderRadius: radius.control },
});

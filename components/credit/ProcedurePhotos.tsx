import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoButton } from '@/components/photos/PhotoButton';
import { spacing } from '@/constants/spacing';

interface ProcedurePhotosProps {
  photos: ComponentProps<typeof PhotoButton>['photo'][];
  photoSize?: number;
}

export function ProcedurePhotos({ photos, photoSize = 64 }: ProcedurePhotosProps) {
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <PhotoButton key={photo.id} photo={photo} number={index + 1} style={{ width: photoSize }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { StackHeader } from '@/components/ui/StackHeader';
import { colors } from '@/constants/colors';
import { useTranslation } from '@/hooks/translation';

interface ViewerFrameProps {
  title: string;
  subtitle?: string;
  onDelete?: () => void;
  children: ReactNode;
}

export function ViewerFrame({ title, subtitle, onDelete, children }: ViewerFrameProps) {
  const { t } = useTranslation();

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <StackHeader
        variant="dark"
        leaveAction="close"
        title={title}
        subtitle={subtitle}
        trailing={
          onDelete && (
            <IconButton
              icon="trash-outline"
              variant="onPrimary"
              label={t('photos.delete')}
              onPress={onDelete}
            />
          )
        }
      />
      <View style={styles.content}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primary },
  content: { flex: 1, overflow: 'hidden' },
});

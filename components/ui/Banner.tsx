import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextLink } from './TextLink';

interface BannerProps {
  message: string;
  tone: Tone;
  icon: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone, icon, action }: BannerProps) {
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <View accessible role="alert" aria-live="polite" style={styles.content}>
        <Icon name={icon} color={foreground} />
        <AppText variant="message" color={foreground} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <View style={styles.action}>
          <TextLink label={action.label} color={foreground} onPress={action.onPress} />
        </View>
      )}
    </View>
  );
}

export function ErrorBanner(bannerProps: Pick<BannerProps, 'message' | 'action'>) {
  return <Banner tone="danger" icon="alert-circle" {...bannerProps} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 170,
    gap: 10,
    minHeight: MIN_TOUCH_TARGET - 2 * spacing.md,
  },
  // The link's touch target overlaps the padding, so it adds no empty space.
  action: { marginVertical: -spacing.md },
  message: { flex: 1 },
});

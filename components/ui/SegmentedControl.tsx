import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/spacing';
import { fonts } from '@/constants/typography';
import { useIsNarrowWindow } from '@/hooks/window';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tab` switches the content below; `radio` picks a form value. */
  optionRole?: 'tab' | 'radio';
}

/** Wraps when large text makes the options wider than the screen. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
}: SegmentedControlProps<Value>) {
  const isTabList = optionRole === 'tab';
  const textVariant = useIsNarrowWindow() ? 'chip' : 'control';

  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const textColor = isSelected ? colors.onPrimary : colors.textSecondary;

        return (
          <Touchable
            key={option.value}
            role={optionRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.optionContent, isSelected && styles.selected]}>
              <AppText variant={textVariant} color={textColor}>
                {option.label}
              </AppText>
              {option.count !== undefined && (
                <AppText variant={textVariant} color={textColor} style={styles.count}>
                  {option.count}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.track,
    borderRadius: radius.control,
  },
  option: { flexGrow: 1, minHeight: MIN_TOUCH_TARGET, paddingVertical: spacing.xs },
  optionContent: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
  },
  selected: { backgroundColor: colors.primary },
  count: { fontFamily: fonts.medium },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTCOME_STYLES } from '@/components/outcome-styles';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, tones } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import { useIsNarrowWindow } from '@/hooks/window';
import type { ProcedureOutcome } from '@/lib/api/generated';
import { zProcedureOutcome } from '@/lib/api/generated/zod.gen';

interface OutcomePickerProps {
  value: ProcedureOutcome | null;
  isInvalid: boolean;
  onChange: (outcome: ProcedureOutcome) => void;
  /** Shown beside the heading. */
  trailing?: ReactNode;
}

export function OutcomePicker({ value, isInvalid, onChange, trailing }: OutcomePickerProps) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View>
      <View style={styles.heading}>
        <AppText role="heading" variant="label">
          {t('procedure.outcome')}
        </AppText>
        {trailing}
      </View>
      <View role="radiogroup" aria-label={t('procedure.outcome')} style={styles.grid}>
        {zProcedureOutcome.options.map((outcome) => {
          const { icon, tone } = OUTCOME_STYLES[outcome];
          const isSelected = outcome === value;

          return (
            <Touchable
              key={outcome}
              role="radio"
              aria-label={t(`terms.outcome.${outcome}`)}
              aria-checked={isSelected}
              onPress={() => onChange(outcome)}
              style={[
                styles.option,
                isNarrowWindow && styles.halfWidth,
                isInvalid && styles.invalid,
                isSelected && styles.selected,
              ]}
            >
              <Icon name={icon} color={isSelected ? colors.onPrimary : tones[tone].foreground} />
              <AppText
                variant="control"
                color={isSelected ? colors.onPrimary : colors.text}
                style={styles.label}
              >
                {t(`terms.outcome.${outcome}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={isInvalid ? t('procedure.errors.outcome') : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 76,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  halfWidth: { flexBasis: '45%', minHeight: 60, paddingHorizontal: 2 },
  invalid: { borderColor: tones.danger.foreground },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { textAlign: 'center' },
});

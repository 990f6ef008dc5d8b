import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { IconTile } from '@/components/ui/Tile';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import type { Company } from '@/lib/api/generated';

interface IdentificationDetailsProps {
  company: Company;
  supervisorName: string | null;
}

/** Omits each value that the company has not configured. */
export function IdentificationDetails({ company, supervisorName }: IdentificationDetailsProps) {
  const { t } = useTranslation();
  const contactHours = t('profile.identification.hoursRange', company.contactHours);

  const details = [
    { name: 'companyPhone', icon: 'call', value: company.phone },
    { name: 'complaints', icon: 'chatbubble-ellipses', value: company.complaintsContact },
    { name: 'supervisor', icon: 'person', value: supervisorName },
    { name: 'contactHours', icon: 'time', value: contactHours },
  ] as const;

  return (
    <RowGroup>
      {details
        .filter(({ value }) => value !== null)
        .map(({ name, icon, value }) => (
          <View accessible key={name} style={styles.row}>
            <IconTile icon={icon} />
            <View style={styles.text}>
              <AppText variant="caption">{t(`profile.identification.${name}`)}</AppText>
              <AppText variant="item">{value}</AppText>
            </View>
          </View>
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});

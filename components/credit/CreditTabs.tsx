import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SCREEN_GUTTER, spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import type { CreditDetail } from '@/lib/db/credits';

import { AccountTab } from './AccountTab';
import { GuaranteesTab } from './GuaranteesTab';
import { HistoryTab } from './HistoryTab';
import { InfoTab } from './InfoTab';

const TAB_NAMES = ['info', 'account', 'history', 'guarantees'] as const;

interface CreditTabsProps {
  detail: CreditDetail;
  distanceChip?: ReactNode;
  onLocateGuarantee?: (guaranteeId: string) => void;
  onOpenProcedure?: (procedureId: string) => void;
}

/** The content of Credit Detail. With `detail` alone it is read-only. */
export function CreditTabs({
  detail,
  distanceChip,
  onLocateGuarantee,
  onOpenProcedure,
}: CreditTabsProps) {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('info');

  return (
    <>
      <View style={styles.tabList}>
        <SegmentedControl
          optionRole="tab"
          label={t('credit.tabs.label')}
          options={TAB_NAMES.map((value) => ({ value, label: t(`credit.tabs.${value}`) }))}
          value={tabName}
          onChange={setTabName}
        />
      </View>
      {tabName === 'info' && <InfoTab detail={detail} distanceChip={distanceChip} />}
      {tabName === 'account' && <AccountTab detail={detail} />}
      {tabName === 'history' && <HistoryTab detail={detail} onOpenProcedure={onOpenProcedure} />}
      {tabName === 'guarantees' && (
        <GuaranteesTab guarantees={detail.guarantees} onLocate={onLocateGuarantee} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabList: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.md },
});

import type { ComponentProps } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useTranslation } from '@/hooks/translation';
import type { SyncState } from '@/lib/db/schema';

const CHIP_STYLES: Record<SyncState, Omit<ComponentProps<typeof Chip>, 'label'>> = {
  local: { tone: 'warning' },
  uploading: { tone: 'info', icon: 'arrow-up' },
  synced: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'danger' },
};

export function SyncStateChip({ syncState }: { syncState: SyncState }) {
  const { t } = useTranslation();

  return <Chip label={t(`terms.syncState.${syncState}`)} {...CHIP_STYLES[syncState]} />;
}

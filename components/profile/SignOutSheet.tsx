import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { IconTile } from '@/components/ui/Tile';
import { useAuthStore } from '@/context/auth';
import { useTranslation } from '@/hooks/translation';
import type { UnsyncedWork } from '@/lib/db/queue-counts';
import { logError } from '@/lib/device/error-log';

const WORK_KINDS = [
  { countName: 'procedureCount', icon: 'document-text' },
  { countName: 'photoCount', icon: 'camera' },
  { countName: 'locationCount', icon: 'location' },
  { countName: 'draftCount', icon: 'create' },
] as const;

interface SignOutSheetProps {
  unsyncedWork: UnsyncedWork;
  onCancel: () => void;
}

export function SignOutSheet({ unsyncedWork, onCancel }: SignOutSheetProps) {
  const { t } = useTranslation();
  const { signOut } = useAuthStore();

  const unsyncedKinds = WORK_KINDS.filter(({ countName }) => unsyncedWork[countName] > 0);
  const handlers = { onConfirm: () => signOut().catch(logError), onCancel };

  if (unsyncedKinds.length === 0) {
    return (
      <ConfirmSheet
        title={t('profile.signOut.confirmTitle')}
        message={t('profile.signOut.confirmMessage')}
        confirmLabel={t('profile.signOut.title')}
        {...handlers}
      />
    );
  }

  return (
    <ConfirmSheet
      title={t('profile.signOut.lossTitle')}
      message={t('profile.signOut.lossMessage')}
      confirmLabel={t('profile.signOut.confirmLoss')}
      {...handlers}
    >
      <RowGroup>
        {unsyncedKinds.map(({ countName, icon }) => (
          <ListRow
            key={countName}
            leading={<IconTile icon={icon} tone="warning" />}
            title={t(`profile.signOut.${countName}`, { count: unsyncedWork[countName] })}
          />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}

import { useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { IconTile } from '@/components/ui/Tile';
import { tones } from '@/constants/colors';
import { useTranslation } from '@/hooks/translation';
import type { UnsyncedWork } from '@/lib/db/queue-counts';

import { SignOutSheet } from './SignOutSheet';

export function SignOutRow({ unsyncedWork }: { unsyncedWork: UnsyncedWork }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = unsyncedWork.itemCount + unsyncedWork.draftCount;

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('profile.signOut.title')}
          titleColor={tones.danger.foreground}
          subtitle={
            count > 0 ? t('profile.signOut.unsynced', { count }) : t('profile.signOut.subtitle')
          }
          leading={<IconTile icon="log-out" tone="danger" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <SignOutSheet unsyncedWork={unsyncedWork} onCancel={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

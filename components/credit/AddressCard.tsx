import type { ReactNode } from 'react';

import { DaysPastDueChip, VisitStatusChip } from '@/components/route/VisitChips';
import { VisitHeading } from '@/components/route/VisitHeading';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/Tile';
import { useIsNarrowWindow } from '@/hooks/window';
import type { CreditDetail } from '@/lib/db/credits';
import { splitAddress } from '@/lib/domain/address';
import { getRegisteredPoint } from '@/lib/domain/pin-point';

import { CoordinatesChip } from './CoordinatesChip';

interface AddressCardProps {
  detail: CreditDetail;
  distanceChip?: ReactNode;
}

export function AddressCard({
  detail: { borrower, credit, visit },
  distanceChip,
}: AddressCardProps) {
  const isNarrowWindow = useIsNarrowWindow();
  const { street, locality } = splitAddress(borrower.addressText);
  const isPinRegistered = borrower.capturedAt === null && getRegisteredPoint(borrower) !== null;
  const statusChip = <VisitStatusChip status={visit.status} isCompact={!isNarrowWindow} />;

  return (
    <Card>
      <VisitHeading
        tile={<IconTile icon="location" />}
        title={street}
        subtitle={locality}
        chip={!isNarrowWindow && statusChip}
      />
      <ChipRow>
        {isNarrowWindow && statusChip}
        <DaysPastDueChip dayCount={credit.daysPastDue} />
        {distanceChip}
        {!isPinRegistered && <CoordinatesChip target={borrower} />}
      </ChipRow>
    </Card>
  );
}

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenContent } from '@/components/ui/Screen';
import { IconTile } from '@/components/ui/Tile';
import { GUARANTEE_ICONS } from '@/components/visit-styles';
import { useTranslation } from '@/hooks/translation';
import type { Guarantee } from '@/lib/api/generated';

import { CoordinatesChip } from './CoordinatesChip';

interface GuaranteesTabProps {
  guarantees: Guarantee[];
  /** Without it the guarantees are read-only. */
  onLocate?: (guaranteeId: string) => void;
}

export function GuaranteesTab({ guarantees, onLocate }: GuaranteesTabProps) {
  const { t } = useTranslation();

  return (
    <ScreenContent focusable>
      {guarantees.length === 0 && (
        <EmptyState
          icon="shield-outline"
          title={t('credit.guarantees.empty.title')}
          message={t('credit.guarantees.empty.message')}
        />
      )}
      {guarantees.map((guarantee) => (
        <Card key={guarantee.id}>
          <ListRow
            isPadded={false}
            title={guarantee.description}
            subtitle={t(`terms.guaranteeKind.${guarantee.kind}`)}
            leading={<IconTile tone="promise" icon={GUARANTEE_ICONS[guarantee.kind]} />}
          />
          {guarantee.addressText !== null && <AppText>{guarantee.addressText}</AppText>}
          <ChipRow>
            <CoordinatesChip target={guarantee} />
          </ChipRow>
          {onLocate && (
            <Button
              variant="secondary"
              size="compact"
              icon="locate"
              label={t('credit.guarantees.locate')}
              accessibilityLabel={t('credit.guarantees.locateNamed', {
                description: guarantee.description,
              })}
              onPress={() => onLocate(guarantee.id)}
            />
          )}
        </Card>
      ))}
    </ScreenContent>
  );
}

import { useState } from 'react';

import { GuaranteePin, VisitPin } from '@/components/map/Pin';
import { VisitUnavailableScreen } from '@/components/procedure/VisitUnavailableScreen';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { StackHeader } from '@/components/ui/StackHeader';
import { useShowToast } from '@/components/ui/Toast';
import { useServices } from '@/context/services';
import { useLiveLocation } from '@/hooks/live-location';
import { useSaveLocationMutation } from '@/hooks/locations';
import { useGoBack } from '@/hooks/navigation';
import { useReadOnlyReason } from '@/hooks/read-only-reason';
import { useTranslation } from '@/hooks/translation';
import { useIsShortWindow } from '@/hooks/window';
import type { Guarantee } from '@/lib/api/generated';
import type { CreditDetail } from '@/lib/db/credits';
import type { LocationFix } from '@/lib/device/services';
import { createGeoPoint } from '@/lib/domain/distance';
import { getRegisteredPoint } from '@/lib/domain/pin-point';

import { FixDetails } from './FixDetails';
import { FixMap } from './FixMap';
import { FixMetrics } from './FixMetrics';
import { FixNotices } from './FixNotices';

interface GeolocateScreenProps {
  title: string;
  detail: CreditDetail;
  /** Undefined to locate the borrower. */
  guarantee: Guarantee | undefined;
}

export function GeolocateScreen({ title, detail, guarantee }: GeolocateScreenProps) {
  const { t } = useTranslation();
  const { random } = useServices();
  const goBack = useGoBack();
  const isShortWindow = useIsShortWindow();
  const showToast = useShowToast();
  const location = useLiveLocation();
  const readOnlyReason = useReadOnlyReason(detail);
  const saveMutation = useSaveLocationMutation();
  const [locationId] = useState(() => random.createUuid());

  const { fix } = location;
  const target = guarantee ?? detail.borrower;
  const registeredPoint = getRegisteredPoint(target);

  function saveFix(currentFix: LocationFix) {
    saveMutation.mutate(
      {
        id: locationId,
        visitId: detail.visit.id,
        guaranteeId: guarantee?.id ?? null,
        fix: currentFix,
      },
      {
        onSuccess() {
          showToast('success', t('location.saved'));
          goBack();
        },
      },
    );
  }

  if (readOnlyReason !== null) {
    return <VisitUnavailableScreen title={title} reason={readOnlyReason} />;
  }

  return (
    <Screen>
      <StackHeader
        title={title}
        subtitle={guarantee?.description ?? detail.borrower.fullName}
        leaveAction="close"
      />
      <ScreenContent>
        {/* Below the map, a short window would hide the reason for a disabled Save. */}
        {isShortWindow && <FixNotices location={location} />}
        <FixMap
          fix={fix}
          registeredPoint={registeredPoint}
          registeredPin={
            guarantee ? (
              <GuaranteePin kind={guarantee.kind} />
            ) : (
              <VisitPin status="pending" isLarge />
            )
          }
          capturedPoint={createGeoPoint(target.capturedLat, target.capturedLng)}
        />
        <FixMetrics
          fix={fix}
          registeredPoint={registeredPoint}
          distanceLabel={t(
            guarantee ? 'location.distanceToGuarantee' : 'location.distanceToAddress',
          )}
        />
        {!isShortWindow && <FixNotices location={location} />}
        <FixDetails fix={fix} capturedAt={target.capturedAt} />
      </ScreenContent>
      <ScreenFooter>
        <Button
          icon="location"
          label={t('location.save')}
          // A captured location moves the pin for every collector, and no supervisor reviews it.
          isDisabled={fix === null || fix.isMocked}
          isLoading={saveMutation.isPending || saveMutation.isSuccess}
          onPress={() => fix && saveFix(fix)}
        />
      </ScreenFooter>
    </Screen>
  );
}

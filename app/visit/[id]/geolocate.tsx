import { useLocalSearchParams } from 'expo-router';

import { GeolocateScreen } from '@/components/location/GeolocateScreen';
import { VisitTask } from '@/components/procedure/VisitTask';
import { VisitUnavailableScreen } from '@/components/procedure/VisitUnavailableScreen';
import { useTranslation } from '@/hooks/translation';

export default function GeolocateRoute() {
  const { t } = useTranslation();
  const { guaranteeId } = useLocalSearchParams<{ guaranteeId?: string }>();
  const title = t(guaranteeId ? 'location.guaranteeTitle' : 'location.borrowerTitle');

  return (
    <VisitTask title={title}>
      {(detail) => {
        const guarantee = detail.guarantees.find(({ id }) => id === guaranteeId);

        if (guaranteeId && !guarantee) {
          return <VisitUnavailableScreen title={title} reason="missing_guarantee" />;
        }

        return <GeolocateScreen title={title} detail={detail} guarantee={guarantee} />;
      }}
    </VisitTask>
  );
}

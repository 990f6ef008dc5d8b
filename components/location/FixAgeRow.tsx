import { useEffect, useState } from 'react';

import { DetailRow } from '@/components/ui/DetailRow';
import { useTranslation } from '@/hooks/translation';

const SECOND_MS = 1000;

export function FixAgeRow({ timestampMs }: { timestampMs: number }) {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), SECOND_MS);

    return () => clearInterval(interval);
  }, []);

  const seconds = Math.floor((nowMs - timestampMs) / SECOND_MS);

  return (
    <DetailRow
      label={t('location.reading')}
      value={seconds > 1 ? t('location.readingAge', { seconds }) : t('location.readingNow')}
    />
  );
}

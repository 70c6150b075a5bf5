import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LoadingState from '@/components/ui/LoadingState';
import Text from '@/components/ui/Text';
import { useBusiness } from '@/hooks/useBusiness';
import { serverUrl } from '@/services/server-address';
import { useConnection } from '@/stores/connection';
import EmbeddedPage from './EmbeddedPage';

const RETRY_MS = 15_000;

/** The server's own street map, which the tracking page shows too. */
export default function KeylessTripMap({ destination, position, stale, onPick, bottomInset = 0 }) {
  const { t, i18n } = useTranslation();
  const offline = useConnection((state) => state.offline);
  const area = useBusiness()?.homeArea;
  // A page that the system reloads says again that it is ready, and is told everything again.
  const [loads, setLoads] = useState(0);
  const [attempt, setAttempt] = useState(0);
  const isReady = loads > 0;

  // A page that failed to load says nothing, so it is loaded afresh until it speaks.
  useEffect(() => {
    if (isReady) return;
    const timer = setInterval(() => setAttempt((count) => count + 1), RETRY_MS);
    return () => clearInterval(timer);
  }, [isReady]);

  function receive({ type, place }) {
    if (type === 'ready') setLoads((count) => count + 1);
    if (type === 'pick') onPick?.(place);
  }

  const canPick = Boolean(onPick);
  const shown = { destination, position, stale: Boolean(stale), area, bottomInset, canPick };
  return (
    <View className="flex-1 bg-soft">
      <EmbeddedPage
        key={attempt}
        url={`${serverUrl}/map/embed?language=${i18n.language}`}
        title={t('tracking:map.label')}
        message={isReady ? JSON.stringify({ type: 'show', loads, ...shown }) : null}
        onMessage={receive}
      />
      {!isReady && (
        <View
          className="absolute inset-0 items-center justify-center bg-soft px-6"
          style={{ paddingBottom: bottomInset }}
        >
          {offline || attempt > 0 ? (
            <Text tone="muted">{t('tracking:map.unavailable')}</Text>
          ) : (
            <LoadingState />
          )}
        </View>
      )}
    </View>
  );
}

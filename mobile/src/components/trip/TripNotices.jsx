import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { MINUTE } from '@core/calendar-days';
import { isLoopbackLink } from '@core/loopback';
import Notice from '@/components/ui/Notice';
import { useTripTrouble } from '@/hooks/useTripTrouble';
import { openLocationSettings } from '@/services/tracking/access';
import { LIMIT_WARNINGS } from '@/services/trip/permission';
import { useTrip } from '@/stores/trip';

function SharingNotice({ trouble, onShareHere }) {
  const { t } = useTranslation();
  const isSharing = useTrip((state) => state.isSharing);
  const pauseMs = useTrip((state) => state.pauseMs);
  const action = {
    label: isSharing ? t('common:retry') : t('trip:sharing.here'),
    onPress: onShareHere,
  };

  if (trouble === 'failed') {
    return (
      <Notice tone="danger" title={t('trip:sharing.failed')} action={action}>
        {t('trip:sharing.failedBody')}
      </Notice>
    );
  }
  if (trouble === 'paused') {
    return (
      <Notice tone="warning" action={action}>
        {t('trip:sharing.pausedBody')}
      </Notice>
    );
  }
  if (!isSharing) return <Notice icon={Smartphone}>{t('trip:sharing.elsewhere')}</Notice>;
  if (!pauseMs) return null;
  const dismiss = { label: t('common:ok'), onPress: () => useTrip.setState({ pauseMs: null }) };
  return (
    <Notice action={dismiss}>
      {t('trip:sharing.resumed', { minutes: Math.round(pauseMs / MINUTE) })}
    </Notice>
  );
}

/** What is wrong with the link or the sharing right now, and what to do about it. */
export function TroubleNotices({ onText, onShareHere }) {
  const { t } = useTranslation();
  const { sharing, isUndelivered } = useTripTrouble();
  return (
    <>
      <SharingNotice trouble={sharing} onShareHere={onShareHere} />
      {isUndelivered && (
        <Notice
          tone="danger"
          title={t('trip:link.undelivered')}
          action={{ label: t('trip:link.text'), onPress: onText }}
        >
          {t('trip:link.undeliveredBody')}
        </Notice>
      )}
    </>
  );
}

/** Warnings that hold for every trip until a setting is changed. */
export function StandingNotices({ trip }) {
  const { t } = useTranslation();
  const isSharing = useTrip((state) => state.isSharing);
  const phoneLimits = useTrip((state) => state.limits);
  const limits = isSharing ? phoneLimits : [];
  const settings = { label: t('trip:access.settings'), onPress: openLocationSettings };
  return (
    <>
      {limits.includes('browser') && <Notice tone="warning">{t('trip:limit.browser')}</Notice>}
      {Object.entries(LIMIT_WARNINGS)
        .filter(([limit]) => limits.includes(limit))
        .map(([limit, { title, body }]) => (
          <Notice key={limit} tone="warning" title={t(title)} action={settings}>
            {t(body)}
          </Notice>
        ))}
      {isLoopbackLink(trip.url) && <Notice>{t('common:loopback')}</Notice>}
    </>
  );
}

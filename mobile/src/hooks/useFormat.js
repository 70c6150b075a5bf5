import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClock, formatDay, formatMoment, formatTime, formatWindow } from '@core/format';
import { isRightToLeft, localeOf } from '@core/languages';
import { formatPhone } from '@core/phone';
import { useBusiness } from './useBusiness';

const toEpoch = (instant) => new Date(instant).getTime();

/** core's formatters in the app's language and the business's country and time zone. */
export function useFormat() {
  const { language } = useTranslation().i18n;
  const { country, timeZone } = useBusiness();

  return useMemo(() => {
    const locale = localeOf(language, country);
    return {
      language,
      locale,
      timeZone,
      day: (day, style) => formatDay(day, locale, style),
      time: (time) => formatTime(time, locale),
      window: (start, end) => formatWindow(start, end, locale),
      clock: (instant) => formatClock(toEpoch(instant), locale, timeZone),
      moment: (instant) => formatMoment(toEpoch(instant), locale, timeZone),
      // Neither a line break nor right-to-left text may part or reverse the groups of digits.
      phone: (e164) => {
        const text = formatPhone(e164, country).replaceAll(' ', '\u00a0');
        return isRightToLeft(language) ? `\u2066${text}\u2069` : text;
      },
    };
  }, [language, country, timeZone]);
}

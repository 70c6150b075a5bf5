import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { choicesQuery } from '@/services/business';

const toOptions = ({ countries, timeZones }) => ({
  countries: countries.map(({ code, name }) => ({ value: code, label: name })),
  timeZones: timeZones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') })),
});

/** Countries and time zones, as options for a picker. */
export function useChoices() {
  const { i18n } = useTranslation();
  return useQuery({ ...choicesQuery(i18n.language), select: toOptions });
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { suggestionsQuery } from '@/services/places';
import { useBusiness } from './useBusiness';
import { useDebounced } from './useDebounced';

const TYPING_PAUSE_MS = 200;

export function useAddressSuggestions(text) {
  const formSlug = useBusiness()?.formSlug;
  const query = useDebounced(text, TYPING_PAUSE_MS);
  return useQuery({
    ...suggestionsQuery(query, formSlug),
    placeholderData: keepPreviousData,
  });
}

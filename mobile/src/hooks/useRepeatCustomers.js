import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { customersQuery } from '@/services/customers';
import { useDebounced } from './useDebounced';

const TYPING_PAUSE_MS = 200;
const SEARCH_FROM_LENGTH = 2;
const SHOWN = 3;

/** Earlier customers who match part of a name or a phone. None while the server is out of reach. */
export function useRepeatCustomers(typed) {
  const text = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const enabled = text.length >= SEARCH_FROM_LENGTH;
  const { data } = useQuery({
    ...customersQuery(text),
    enabled,
    placeholderData: keepPreviousData,
  });
  return enabled && data ? data.slice(0, SHOWN) : [];
}

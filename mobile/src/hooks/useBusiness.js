import { useQuery } from '@tanstack/react-query';
import { businessQuery } from '@/services/business';

// A stored "no business yet" may be older than the set-up, so it is always checked again.
const refetchOnMount = ({ state }) => (state.data ? true : 'always');

export const useBusinessQuery = () => useQuery({ ...businessQuery, refetchOnMount });

/** The owner's business. Screens past Business Setup are only mounted once it is loaded. */
export const useBusiness = () => useQuery({ ...businessQuery, refetchOnMount: false }).data;

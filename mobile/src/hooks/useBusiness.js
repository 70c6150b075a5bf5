import { useQuery } from '@tanstack/react-query';
import { businessQuery } from '@/services/business';

export const useBusinessQuery = () => useQuery(businessQuery);

/** The owner's business. Screens past Business Setup are only mounted once it is loaded. */
export const useBusiness = () => useQuery({ ...businessQuery, refetchOnMount: false }).data;

import { useQuery } from '@tanstack/react-query';
import { regionQuery } from '@/services/places';

export const useRegion = () => useQuery(regionQuery);

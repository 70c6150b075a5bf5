import { useQuery } from '@tanstack/react-query';
import { HOUR } from '@core/calendar-days';
import { loadPhotoSource } from '@/services/jobs/photos';

export const usePhotoSource = (path) =>
  useQuery({
    queryKey: ['photo', path],
    queryFn: () => loadPhotoSource(path),
    staleTime: Infinity,
    gcTime: HOUR,
    meta: { persist: false },
  });

import { openRoute } from '@/services/trip/route';

export const useRoute = () => openRoute;

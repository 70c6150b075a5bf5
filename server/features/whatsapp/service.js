export const createWhatsAppService = () => ({ sendTrackingLink: async () => 'manual' });

export const logoKey = (business) => `${business.id}/logo-${business.logoId}.png`;

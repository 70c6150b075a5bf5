import { businessChanges } from '@core/schemas/business';
import { sendBusiness, showBusiness } from '@/services/business';
import { logoUriOf, sendLogo } from '@/services/logo';
import { useSaveForm } from './useSaveForm';

const valuesOf = (business) => ({
  name: business.name,
  trade: business.trade ?? '',
  logo: logoUriOf(business),
  primaryColor: business.primaryColor,
  accentColor: business.accentColor,
  language: business.language,
  country: business.country,
  timeZone: business.timeZone,
  phone: business.phone ?? '',
  homeArea: business.homeArea,
});

/** The form of Business Setup and Business details. */
export function useBusinessForm(business) {
  return useSaveForm({
    schema: businessChanges,
    defaultValues: valuesOf(business),
    async save(details, form) {
      const logo = form.getValues('logo');
      const saved = await sendBusiness(details);
      const isNewLogo = logo !== form.formState.defaultValues.logo;
      // Showing a new business leaves Business Setup, so that waits until the logo is in too.
      await showBusiness(isNewLogo ? await sendLogo(logo) : saved);
    },
  });
}

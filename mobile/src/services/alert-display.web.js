// Notifee does nothing in a browser, so an alert is a toast, which needs no permission.
import { toast } from './toast';

export const requestAlertPermission = async () => true;

export const showAlert = async ({ title, body }) => toast.info(title, body);

/** Toasts let touches through, so they are never pressed. */
export const onAlertPress = () => () => {};

// A closed page can show nothing later.
export const scheduleTripAlert = async () => {};
export const cancelTripAlert = async () => {};

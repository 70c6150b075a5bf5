import * as formPage from '../pages/form/routes.js';
import * as mapPage from '../pages/map/routes.js';
import * as privacyPage from '../pages/privacy/routes.js';
import * as assets from '../pages/shared/routes.js';
import * as trackingPage from '../pages/tracking/routes.js';
import * as account from './account/routes.js';
import { createAccountService } from './account/service.js';
import * as auth from './auth/routes.js';
import { createAuthService } from './auth/service.js';
import * as business from './business/routes.js';
import { createBusinessService } from './business/service.js';
import * as calendar from './calendar/routes.js';
import { createCalendarService } from './calendar/service.js';
import * as choices from './choices/routes.js';
import * as customers from './customers/routes.js';
import { createCustomersService } from './customers/service.js';
import * as exports from './export/routes.js';
import { createExportService } from './export/service.js';
import { createIntakeService } from './intake/service.js';
import { createAgendaService } from './jobs/agenda-service.js';
import * as jobs from './jobs/routes.js';
import { createJobsService } from './jobs/service.js';
import { createLimitsService } from './limits/service.js';
import * as live from './live/routes.js';
import { createLiveService } from './live/service.js';
import * as map from './map/routes.js';
import * as photos from './photos/routes.js';
import { createPhotosService } from './photos/service.js';
import * as places from './places/routes.js';
import * as plan from './plan/routes.js';
import { createPlanService } from './plan/service.js';
import * as routing from './routing/routes.js';
import { createRoutingService } from './routing/service.js';
import * as trips from './trips/routes.js';
import { createTripsService } from './trips/service.js';
import { createUploadsService } from './uploads/service.js';
import * as whatsapp from './whatsapp/routes.js';
import { createWhatsAppService } from './whatsapp/service.js';

/** Each is built from the context. One may use another through `services`, once all are built. */
export const SERVICES = {
  limits: createLimitsService,
  auth: createAuthService,
  business: createBusinessService,
  customers: createCustomersService,
  agenda: createAgendaService,
  jobs: createJobsService,
  whatsapp: createWhatsAppService,
  trips: createTripsService,
  live: createLiveService,
  account: createAccountService,
  calendar: createCalendarService,
  export: createExportService,
  intake: createIntakeService,
  photos: createPhotosService,
  plan: createPlanService,
  routing: createRoutingService,
  uploads: createUploadsService,
};

/** Each exports `ownerRoutes`, which need a session, or `publicRoutes`, or both. */
export const ROUTE_MODULES = [
  auth,
  business,
  customers,
  jobs,
  trips,
  live,
  places,
  routing,
  map,
  assets,
  trackingPage,
  mapPage,
  account,
  calendar,
  choices,
  exports,
  photos,
  plan,
  whatsapp,
  formPage,
  privacyPage,
];

import * as mapPage from '../pages/map/routes.js';
import * as assets from '../pages/shared/routes.js';
import * as trackingPage from '../pages/tracking/routes.js';
import * as auth from './auth/routes.js';
import { createAuthService } from './auth/service.js';
import * as business from './business/routes.js';
import { createBusinessService } from './business/service.js';
import * as customers from './customers/routes.js';
import { createCustomersService } from './customers/service.js';
import { createAgendaService } from './jobs/agenda-service.js';
import * as jobs from './jobs/routes.js';
import { createJobsService } from './jobs/service.js';
import { createLimitsService } from './limits/service.js';
import * as live from './live/routes.js';
import { createLiveService } from './live/service.js';
import * as map from './map/routes.js';
import * as places from './places/routes.js';
import * as routing from './routing/routes.js';
import * as trips from './trips/routes.js';
import { createTripsService } from './trips/service.js';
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
];

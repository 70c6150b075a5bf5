// Imported at module scope: the system may run the task with no component mounted.
import { takeLocations } from './tracker';
import { onLocations } from './updates';

onLocations(takeLocations);

import { registerRootComponent } from 'expo';
import './src/styles/global.css';
import '@/utils/time-zone-setup';
import '@/utils/zod-setup';
// The system may wake the app for a position without mounting anything.
import '@/services/tracking/task';
import App from '@/app/App';
import { startCrashReports } from '@/services/crash-reports';

startCrashReports();
registerRootComponent(App);

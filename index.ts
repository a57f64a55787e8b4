import '@expo/metro-runtime';

import { createReleaseServices } from '@/services/createReleaseServices';
import { startApp } from '@/startApp';

startApp(createReleaseServices());

export { createDeviceSound as createBrowserSound } from '@/services/sound';

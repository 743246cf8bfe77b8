import { registerApp } from '@/src/registerApp';
import { createDevServices } from './device/createDevServices';
import { DevOverlay } from './device/DevOverlay';

registerApp(createDevServices(), { Overlay: DevOverlay });

import type { ComponentType } from 'react';
import type { Platform } from '../../apps/mobile/src/ports/platform';
import { createApp } from '../../apps/mobile/src/shell/createApp';

/** The app with the development stand-ins handed in. */
export const createDevApp = (platform: Platform): ComponentType => createApp(platform);

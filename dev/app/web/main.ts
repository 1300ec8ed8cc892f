import { webPlatform } from '../../../apps/mobile/src/platform/web';
import { mount } from '../../../apps/mobile/src/platform/web/mount';
import { createDevApp } from '../createDevApp';

mount(createDevApp(webPlatform()));

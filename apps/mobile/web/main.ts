import { webPlatform } from '../src/platform/web';
import { mount } from '../src/platform/web/mount';
import { createApp } from '../src/shell/createApp';

mount(createApp(webPlatform()));

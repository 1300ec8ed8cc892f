import type { SkTypeface } from '@shopify/react-native-skia/lib/module/skia/types';
import type { Darkroom } from '../../../ports/photos';
import { develop } from './develop';
import { atBench, type Skia } from './sheet';
import { sideBySide } from './sideBySide';

/**
 * The one pipeline of phones, browsers and tests, each of which hands in its own Skia. These files import from
 * Skia's types folder because the package's entry point needs React Native, which a worker and Node lack.
 */
export const createDarkroom = (load: () => Promise<{ skia: Skia; typeface: SkTypeface }>): Darkroom => ({
  async develop(picture, recipe) {
    const { skia } = await load();
    return atBench(skia, (bench) => develop(bench, picture, recipe));
  },
  async sideBySide(panels, headline) {
    const { skia, typeface } = await load();
    return atBench(skia, (bench) => sideBySide(bench, typeface, panels, headline));
  },
});

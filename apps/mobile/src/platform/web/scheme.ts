import { palettes, type Scheme } from '../../ui';

/** Colors what the browser draws: its bars, pickers and scrollbars, and the page behind the app. */
export function setPageScheme(chosen: Scheme | undefined) {
  document.documentElement.style.colorScheme = chosen ?? 'light dark';
  document.body.style.background = chosen ? palettes[chosen].background : '';
  for (const meta of document.querySelectorAll<HTMLMetaElement>('meta[name="theme-color"]')) {
    meta.content = palettes[chosen ?? (meta.media.includes('dark') ? 'dark' : 'light')].background;
  }
}

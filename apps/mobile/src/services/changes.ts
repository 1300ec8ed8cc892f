import type { Observable } from '@hair/client';
import { NavigationContext } from '@react-navigation/native';
import { use, useCallback } from 'react';

const CATCH_UP_MS = 150;

/** A screen out of view hears of a change a moment later, so that the one she is using answers first. */
export function useChanges({ subscribe }: Observable<unknown>) {
  const screen = use(NavigationContext);
  return useCallback(
    (redraw: () => void) => {
      if (!screen) return subscribe(redraw);
      let timer: ReturnType<typeof setTimeout> | undefined;
      const stopOnFocus = screen.addListener('focus', redraw);
      const stopOnChange = subscribe(() => {
        clearTimeout(timer);
        if (screen.isFocused()) redraw();
        else timer = setTimeout(redraw, CATCH_UP_MS);
      });
      return () => {
        clearTimeout(timer);
        stopOnFocus();
        stopOnChange();
      };
    },
    [subscribe, screen],
  );
}

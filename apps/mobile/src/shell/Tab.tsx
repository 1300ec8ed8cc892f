import type { createObservable } from '@hair/client';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef, useState, type ComponentRef } from 'react';
import { View } from 'react-native';
import { useService } from '../services/account';
import { useObserved } from '../services/app';
import { ScreenHost } from './ScreenHost';
import type { ShellScreen } from './screens';
import { warmUpService } from './warmUp';

interface Props {
  screen: ShellScreen;
  place: number;
  /** The place of the tab to draw next. */
  turn: ReturnType<typeof createObservable<number>>;
}

/** Drawn ahead of her tap, unless she opens it first. Tabs take turns, since all at once would hold up a tap. */
export function Tab({ screen, place, turn }: Props) {
  const warm = useObserved(useService(warmUpService)) ?? false;
  const due = useDeferredValue(useObserved(turn) >= place && warm, false);
  const frame = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    // A browser lays out a hidden screen only when it is measured.
    if (due) frame.current?.measure(() => turn.set(place + 1));
  }, [due, turn, place]);
  return (
    <View ref={frame} collapsable={false} style={{ flex: 1 }}>
      <Content screen={screen} due={due} />
    </View>
  );
}

function Content({ screen, due }: { screen: ShellScreen; due: boolean }) {
  const [opened, setOpened] = useState(false);
  if (useIsFocused() && !opened) setOpened(true);
  return (opened || due) && <ScreenHost screen={screen} />;
}

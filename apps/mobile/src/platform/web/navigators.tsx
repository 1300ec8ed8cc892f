// In a browser the phones' navigators hide a screen with `display: none`. Back then has to lay it out afresh,
// and the tabs, finding that they have no width, unmount all but one.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import type { Navigators, StackProps, TabsProps } from '../../ports/navigators';

interface PagesProps {
  state: { index: number; routes: readonly { key: string }[] };
  descriptors: Record<string, { render: () => ReactNode }>;
}

function Pages({ state, descriptors }: PagesProps) {
  const shown = state.routes[state.index]?.key;
  // A page that she closes is hidden at once, and taken down once the one beneath it is showing.
  const pages = { ...useDeferredValue(descriptors), ...descriptors };
  return (
    <div className="pages">
      {Object.entries(pages).map(([key, page]) => (
        <div key={key} className="page" aria-hidden={key !== shown} hidden={!(key in descriptors)}>
          {page.render()}
        </div>
      ))}
    </div>
  );
}

function Stack({ children }: StackProps) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, { children });
  return render(<Pages state={state} descriptors={descriptors} />);
}

function Tabs({ tabBar, children }: TabsProps) {
  const { state, navigation, descriptors, render } = useNavigationBuilder(TabRouter, {
    children,
    backBehavior: 'fullHistory',
  });
  return render(
    <>
      {tabBar({ state, navigation })}
      <Pages state={state} descriptors={descriptors} />
    </>,
  );
}

export const webNavigators: Navigators = {
  Stack: createNavigatorFactory(Stack)() as Navigators['Stack'],
  Tabs: createNavigatorFactory(Tabs)() as Navigators['Tabs'],
};

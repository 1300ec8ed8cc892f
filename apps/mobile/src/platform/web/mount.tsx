import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';
import { supportKeyboard } from './keyboard';
import { markFocusByTouch, pressOnLift } from './touch';

export function mount(App: ComponentType) {
  const root = document.body.appendChild(document.createElement('div'));
  root.id = 'root';
  supportKeyboard();
  pressOnLift();
  markFocusByTouch();
  createRoot(root).render(<App />);
}

import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';
import { supportKeyboard } from './keyboard';
import { supportTouch } from './touch';

export function mount(App: ComponentType) {
  const root = document.body.appendChild(document.createElement('div'));
  root.id = 'root';
  supportKeyboard();
  supportTouch();
  createRoot(root).render(<App />);
}

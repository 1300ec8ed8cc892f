import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';

export function mount(App: ComponentType) {
  const root = document.body.appendChild(document.createElement('div'));
  root.id = 'root';
  createRoot(root).render(<App />);
}

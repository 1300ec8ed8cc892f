import { lazy } from '../../../services/lazy';

/** Dragging needs Reanimated, which is too heavy to load with the screens. */
export const dragging = lazy(() => import('./DraggableSteps'));

import { createContext } from 'react';
import { useProvided } from './theme';

export interface Toast {
  message: string;
  failure?: boolean;
  action?: { label: string; onPress: () => unknown };
}

export interface Question {
  title: string;
  message?: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

interface Feedback {
  toast: (message: string, action?: Toast['action']) => void;
  /** Shows what went wrong. */
  fail: (error: unknown) => void;
  confirm: (question: Question) => Promise<boolean>;
  /** She has gone on to something else, so a toast that is still up follows her no further. */
  movedOn: () => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export const useFeedback = (): Feedback => useProvided(FeedbackContext);

import { MAX_LABEL_LENGTH } from '@hair/core/shelf';
import { useEffect } from 'react';
import { useLabels } from '../../services/labels';

const PAUSE_MS = 200;

/** Reads her list while she looks it over, so that its verdict is ready when she asks. */
export function useReadAhead(text: string) {
  const labels = useLabels();
  useEffect(() => {
    if (text.length > MAX_LABEL_LENGTH) return;
    const timer = setTimeout(() => labels?.fit({ ingredientText: text.trim(), corrections: [] }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [labels, text]);
}

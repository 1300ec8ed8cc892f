import type { Results } from '@hair/core/insights';
import { count } from '@hair/core/text';

export const countRated = (washes: Results): string => count(washes.length, 'rated wash', 'rated washes');

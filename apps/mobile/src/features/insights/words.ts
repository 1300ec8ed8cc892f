import type { Diary } from '@hair/core/insights';
import { count } from '@hair/core/text';

export const countRated = (washes: Diary): string => count(washes.length, 'rated wash', 'rated washes');

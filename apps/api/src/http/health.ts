import { okSchema, route } from '@hair/core/api';
import type { Context } from '../context';
import { handle, OK, type Endpoint } from './handle';

const check = (path: string, summary: string) =>
  route({ method: 'GET', path, access: 'public', summary, response: okSchema });

export const healthEndpoints = ({ pool }: Context): Endpoint[] => [
  handle(check('/health/live', 'Whether the process is running'), () => OK),
  handle(check('/health/ready', 'Whether the process can reach the database'), async () => {
    await pool.query('select 1');
    return OK;
  }),
];

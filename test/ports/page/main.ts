import { createClient } from '@hair/client';
import { webClientPorts } from '../../../apps/mobile/src/platform/web/client';

window.startClient = async () => (window.client = await createClient(webClientPorts()));

import { v4 as randomId } from 'uuid';
import { z } from 'zod';

import type { Device } from '../../repositories/device';
import type { PushGateway } from '../../repositories/pushGateway';
import type { KeyValueStorage } from '../../repositories/storage';
import { oneAtATime } from '../account/oneAtATime';
import { createDeviceStore } from '../deviceStore';

/** Makes the step that registers this installation once a launch. After a failure, the next call tries again. */
export const createRegistration = (
  gateway: PushGateway,
  { storage, device }: { storage: KeyValueStorage; device: Pick<Device, 'platform'> },
): (() => Promise<void>) => {
  const schema = z.object({ id: z.string().optional() });
  const installation = createDeviceStore(storage, { name: 'installation', schema, initial: {} });
  let registered = false;

  return oneAtATime(async () => {
    if (registered) return;
    await installation.restored;
    const { id = randomId() } = installation.getState();
    installation.setState({ id });
    const [outcome] = await Promise.allSettled([gateway.registerToken(id, device.platform)]);
    registered = outcome.status === 'fulfilled';
  });
};

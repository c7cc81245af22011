import type { PushGateway } from '../../src/repositories/pushGateway';

/** The local PushGateway: it records its calls and fires fake open events. */
export const createRecordingPushGateway = () => {
  const calls = [];
  const openHandlers = new Set<Parameters<PushGateway['onOpen']>[0]>();
  const gateway = {
    shouldFailRegistration: false,
    /** Returns the recorded calls and clears them. */
    takeCalls: () => calls.splice(0),
    fireOpen: (itemId) => openHandlers.forEach((handler) => handler(itemId)),

    registerToken: async (token, platform) => {
      calls.push(['registerToken', token, platform]);
      if (gateway.shouldFailRegistration) throw new Error('registerToken failed: shouldFailRegistration is true');
    },
    scheduleReminders: async (item, leadDays) => {
      calls.push(['scheduleReminders', item, leadDays]);
    },
    cancelReminders: async (itemId) => {
      calls.push(['cancelReminders', itemId]);
    },
    onOpen: (handler) => {
      openHandlers.add(handler);
      return () => openHandlers.delete(handler);
    },
  };
  return gateway satisfies PushGateway;
};

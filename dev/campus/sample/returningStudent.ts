import { PROVIDERS } from '@kkachi/api';

import type { DevNotes } from '../../stack/devDatabase';
import { signIn } from '../../stack/signIn';
import type { DevStack } from '../../stack/startDevStack';

const FOLLOWED = [
  'academic',
  'scholarship',
  'student',
  'career',
  'exchange',
  'engineering',
  'cse',
  'startup',
  'remote',
];

/** Once for each database, so that an account that was deleted stays deleted. */
export const enrolReturningStudent = async (stack: DevStack, notes: DevNotes): Promise<void> => {
  const enrolled = await notes.read<string>('enrolled');
  for (const provider of PROVIDERS.filter((name) => !enrolled.includes(name))) {
    const { api } = await signIn(stack, provider, 'returning');
    for (const boardId of FOLLOWED) await api('PUT /subscriptions/{boardId}', { params: { boardId } });
    await notes.write('enrolled', provider, provider);
  }
};

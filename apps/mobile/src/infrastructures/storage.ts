import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../repositories/storage';

export const createPhoneStorage = (): KeyValueStorage => createAsyncStorage('kkachi');

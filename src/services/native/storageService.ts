import AsyncStorage from '@react-native-async-storage/async-storage';

import type {StorageService} from '../StorageService';

export const storageService: StorageService = AsyncStorage;

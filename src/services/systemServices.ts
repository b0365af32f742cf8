import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';

import type { AppServices } from './AppServices';
import { openDeviceDatabase } from './openDeviceDatabase';
import { playDeviceHaptic } from './playDeviceHaptic';

/** The services that need no permission and keep no state of their own. */
export const systemServices = {
  openDatabase: () => openDeviceDatabase(),
  keyValueStorage: AsyncStorage,
  getNow: () => new Date(),
  createId: randomUUID,
  getDeviceLocale: () => getLocales()[0],
  playHaptic: playDeviceHaptic,
  openSystemSettings: openSettings,
  readClipboardText: () => getStringAsync(),
} satisfies Partial<AppServices>;

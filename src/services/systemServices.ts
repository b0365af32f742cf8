import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, Appearance } from 'react-native';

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
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  setNativeThemeMode: (themeMode) =>
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode),
  openSystemSettings: openSettings,
  readClipboardText: () => getStringAsync(),
} satisfies Partial<AppServices>;

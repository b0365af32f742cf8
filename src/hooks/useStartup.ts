import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useRef, useState } from 'react';

import { createDefaultSettings } from '../domain/settings/settings';
import { i18n } from '../i18n';
import type { AppServices } from '../services/AppServices';
import { openStore } from '../store/openStore';
import { selectSettings } from '../store/selectors';
import type { AppStore } from '../store/types';
import { loadFonts } from '../styles/loadFonts';

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; store: AppStore };

async function startApp(services: AppServices): Promise<Startup> {
  // When a font fails to load, the app opens with the system font.
  const [storeResult] = await Promise.allSettled([openStore(services), loadFonts()]);
  if (storeResult.status === 'rejected') {
    await i18n.changeLanguage(createDefaultSettings(services.getDeviceLocale()).language);
    return { status: 'failed', error: storeResult.reason };
  }
  await i18n.changeLanguage(selectSettings(storeResult.value.getState()).language);
  return { status: 'ready', store: storeResult.value };
}

export function useStartup(services: AppServices): { startup: Startup; retryStartup: () => void } {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const [attemptNumber, setAttemptNumber] = useState(1);
  const isStartupLocked = useRef(false);

  useEffect(() => {
    // Two stores on one connection would overlap their transactions.
    if (isStartupLocked.current) return;
    isStartupLocked.current = true;
    void startApp(services).then((result) => {
      if (result.status === 'failed') isStartupLocked.current = false;
      setStartup(result);
    });
  }, [services, attemptNumber]);

  useEffect(() => {
    if (startup.status !== 'loading') void hideSplashScreen();
  }, [startup.status]);

  return { startup, retryStartup: () => setAttemptNumber(attemptNumber + 1) };
}

import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

/** Reads each new `message` to screen reader users. `aria-live` has no effect on iOS. */
export function useAnnouncement(message: string | null): void {
  const { announceMessage } = useServices();
  useEffect(() => {
    if (message !== null) announceMessage(message);
  }, [announceMessage, message]);
}

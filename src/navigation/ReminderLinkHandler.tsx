import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

/** Opens the Film list at "Use soon" when a reminder is tapped. Mount it once navigation is ready. */
export function ReminderLinkHandler(): null {
  const navigation = useNavigation();
  const { notifications } = useServices();

  useEffect(
    () =>
      notifications.addTapListener(() =>
        // Without `pop`, a second tab navigator would be pushed over the open screen.
        navigation.navigate('Tabs', { screen: 'Film', params: { show: 'useSoon' } }, { pop: true }),
      ),
    [navigation, notifications],
  );

  return null;
}

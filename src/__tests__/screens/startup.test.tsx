import { screen } from '@testing-library/react-native';

import { buildRoll } from '../../../test/builders';
import { seedDatabase } from '../../../test/database/seedDatabase';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { launchApp, pressButton } from '../../../test/renderApp';

describe('startup', () => {
  it('opens the stored collection when Retry follows a failure', async () => {
    const services = createFakeServices();
    await seedDatabase(services.database.connection, { rolls: [buildRoll()] });
    services.database.shouldFail = () => true;
    await launchApp(services);
    expect(screen.getByText('Your collection did not open')).toBeOnTheScreen();

    services.database.clearFailures();
    await pressButton('Retry');

    expect(screen.getByText('Kodak Portra 400')).toBeOnTheScreen();
  });

  it('asks for an update when the database is from a newer version', async () => {
    const services = createFakeServices();
    services.database.sqlite.pragma('user_version = 99');

    await launchApp(services);

    expect(screen.getByText('Update Silvershelf')).toBeOnTheScreen();
  });

  it('takes the language of the first launch from the device', async () => {
    const services = createFakeServices();
    services.getDeviceLocale = () => ({ languageCode: 'zh', currencySymbol: '¥' });

    await launchApp(services);

    expect(screen.getByText('器材')).toBeOnTheScreen();
  });
});

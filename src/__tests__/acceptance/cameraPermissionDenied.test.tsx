import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressButton } from '../../../test/renderApp';
import { renderTool } from '../../../test/renderTool';

it.each(['Light meter', 'Rangefinder'])(
  '%s explains a denied camera permission and opens the system settings',
  async (toolName) => {
    const services = createFakeServices();
    services.camera.permission = 'blocked';
    await renderTool(toolName, services);

    await pressButton('Open settings');

    expect(screen.getByText(/This tool needs the camera/)).toBeOnTheScreen();
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId('camera-preview')).toBeNull();
  },
);

import { Accelerometer, LightSensor } from 'expo-sensors';
import { Platform } from 'react-native';

import { createDeviceSensorService } from '../../../services/sensors/createDeviceSensorService';

const mockRemoveSubscription = jest.fn();

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: mockRemoveSubscription })),
  });
  return { Accelerometer: createSensor(), LightSensor: createSensor() };
});

const sensors = createDeviceSensorService();

beforeEach(() => jest.clearAllMocks());

it.each([
  ['ios', { x: 0.1, y: -0.9, z: -0.4 }],
  ['android', { x: -0.1, y: 0.9, z: 0.4 }],
] as const)('reports gravity toward the ground on %s', (platform, acceleration) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = jest.fn();
  sensors.subscribeToGravity(listener);

  jest.mocked(Accelerometer.addListener).mock.lastCall![0]({ ...acceleration, timestamp: 0 });

  expect(listener).toHaveBeenCalledWith({ x: 0.1, y: -0.9, z: -0.4 });
});

it('reports the illuminance in lux', () => {
  const listener = jest.fn();
  sensors.subscribeToIlluminance(listener);

  jest.mocked(LightSensor.addListener).mock.lastCall![0]({ illuminance: 320, timestamp: 0 });

  expect(listener).toHaveBeenCalledWith(320);
});

it.each(['subscribeToGravity', 'subscribeToIlluminance'] as const)(
  'ends the subscription of %s',
  (name) => {
    const unsubscribe = sensors[name](jest.fn());

    unsubscribe();

    expect(mockRemoveSubscription).toHaveBeenCalledTimes(1);
  },
);

import { dragHandle, openTool, tapImage } from '../../test/e2e/measurementActions';
import { defineScene } from './scene';

defineScene('tools and light meter', async ({ app, t, captureScreen }) => {
  await app.openApp('scenario=demo');
  await app.openTab('Tools');
  await captureScreen('tools');

  await app.pressButton(new RegExp(t('tools.meterRoll', { name: '.*Portra.*' })));
  await app.getByText('13.0').waitFor();
  await captureScreen('meter');
  const image = app.getByLabel(t('meter.meterCenter'));
  await tapImage(image, 0.85, 0.365);
  await captureScreen('meter-clipped');
  await tapImage(image, 0.68, 0.5);
  await captureScreen('meter-spot');
  await app.pressByRole('radio', t('meter.priority.shutter'));
  await captureScreen('meter-shutter-priority');
  await app.pressByRole('radio', /^1 s,/);
  await captureScreen('meter-too-bright');
  await app.pressByRole('radio', t('meter.priority.aperture'));

  await app.pressButton('ISO 400');
  await captureScreen('meter-iso');
  await app.pressButtonIn('sheet', '200');
  await app.pressButton('±0 EV');
  await app.pressButtonIn('sheet', '+1');
  await app.pressButton(t('common.increase', { label: t('meter.compensation') }));
  await captureScreen('meter-compensation');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('meter.noFilter'));
  await captureScreen('meter-filter');
  await app.pressByRole('radio', /ND1000/);
  await app.pressButton(new RegExp(t('meter.rollLabel', { name: '.*' })));
  await captureScreen('meter-rolls');
  await app.pressByRole('radio', /Tri-X/);
  await captureScreen('meter-reciprocity');

  await app.pressButton(t('meter.settings'));
  await captureScreen('meter-settings');
  await app.pressByRole('radio', t('meter.sources.incident'));
  await app.pressButton(t('common.done'));
  await captureScreen('meter-incident');
});

defineScene('light meter without exposure data', async ({ app, t, captureScreen }) => {
  await openTool(app, t('tools.hub.LightMeter.title'), 'scenario=demo&camera=no-exif');
  await app.getByText(t('meter.problems.noExposureData')).waitFor();
  await captureScreen('meter-no-exposure-data');
  await app.pressButton(t('meter.chooseScene'));
  await captureScreen('meter-scenes');
  await app.pressByRole('radio', new RegExp(t('meter.scenes.moonlight')));
  await captureScreen('meter-too-dark');

  await app.pressButton(t('common.back'));
  await app.pressButton(t('tools.hub.Rangefinder.title'));
  await app.getByText(t('rangefinder.unavailable.title')).waitFor();
  await captureScreen('rangefinder-unavailable');
  await app.pressButton(t('rangefinder.unavailable.action'));
  await captureScreen('tools-without-rangefinder');
});

for (const cameraMode of ['ask', 'denied', 'unavailable']) {
  defineScene(`camera ${cameraMode}`, async ({ app, t, captureScreen }) => {
    await openTool(app, t('tools.hub.LightMeter.title'), `camera=${cameraMode}`);
    await captureScreen(`camera-${cameraMode}`);
  });
}

defineScene('rangefinder', async ({ app, t, captureScreen }) => {
  await openTool(app, t('tools.hub.Rangefinder.title'));
  await captureScreen('rangefinder');
  await app.pressButton(t('rangefinder.freeze'));
  await app.pressByRole('radio', t('rangefinder.units.ft'));
  await captureScreen('rangefinder-frozen');
  await dragHandle(app.getByLabel(t('rangefinder.handles.top')), 135);
  await captureScreen('rangefinder-too-small');
  await app.pressButton(t('rangefinder.editHeight', { height: '5.58 ft' }));
  await app.enterText(t('rangefinder.heightField.ft'), '0');
  await app.pressButton(t('common.done'));
  await captureScreen('rangefinder-height');
});

defineScene('rangefinder problems', async ({ app, t, captureScreen }) => {
  await openTool(app, t('tools.hub.Rangefinder.title'), 'sensors=tilted');
  await captureScreen('rangefinder-tilted');
  await openTool(app, t('tools.hub.Rangefinder.title'), 'camera=error');
  await captureScreen('rangefinder-capture-failed');
});

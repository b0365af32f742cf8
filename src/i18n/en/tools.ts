export const tools = {
  hub: {
    LightMeter: { title: 'Light meter', description: 'Tap a spot, read the exposure' },
    Rangefinder: { title: 'Rangefinder', description: 'Distance from a known height' },
    IdentifyFilm: { title: 'Identify film', description: 'Photograph a box and add it to stock' },
    ImageSplit: { title: 'Long-image split', description: 'Cut a scan strip into images to post' },
  },
  loadedRolls: 'Meter for a loaded roll',
  meter: 'Meter',
  meterRoll: 'Meter for {{name}}',
  camera: {
    continue: 'Continue',
    starting: 'Starting the camera',
    notAsked: {
      title: 'This tool uses the camera',
      message: 'Pictures are read on your phone and deleted right after. Nothing is uploaded.',
    },
    denied: {
      title: 'Camera access is off',
      message: 'This tool needs the camera. Allow it for Silvershelf in Settings, then come back.',
    },
    unavailable: {
      title: 'The camera did not start',
      message: 'Close other apps that use it, then try again.',
    },
  },
};

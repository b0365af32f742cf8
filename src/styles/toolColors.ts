/** The tiles of the Tools tab. They are the same in both themes. */
export const toolColors = {
  LightMeter: '#B9770E',
  Rangefinder: '#1B4F82',
  IdentifyFilm: '#2E8B6A',
  ImageSplit: '#C4553B',
  icon: '#FFFFFF',
  iconDisc: 'rgba(255, 255, 255, 0.14)',
};

/** Colors over a camera image, which can have any brightness. */
export const viewfinderColors = {
  panel: 'rgba(12, 17, 24, 0.84)',
  outline: 'rgba(12, 17, 24, 0.45)',
};

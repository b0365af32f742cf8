export const FILM_FORMATS = ['135', '120', '110', 'instax', 'sheet', 'other'] as const;
export type FilmFormat = (typeof FILM_FORMATS)[number];

export const CAMERA_FORMATS = [
  '135',
  'half_frame',
  '6x4.5',
  '6x6',
  '6x7',
  '6x9',
  '110',
  'instax',
  'sheet',
  'other',
] as const;
export type CameraFormat = (typeof CAMERA_FORMATS)[number];

const FILM_FORMAT_BY_CAMERA_FORMAT: Record<CameraFormat, FilmFormat> = {
  '135': '135',
  half_frame: '135',
  '6x4.5': '120',
  '6x6': '120',
  '6x7': '120',
  '6x9': '120',
  '110': '110',
  instax: 'instax',
  sheet: 'sheet',
  other: 'other',
};

/** Returns the film format that a camera of `cameraFormat` takes. */
export function getFilmFormatOfCamera(cameraFormat: CameraFormat): FilmFormat {
  return FILM_FORMAT_BY_CAMERA_FORMAT[cameraFormat];
}

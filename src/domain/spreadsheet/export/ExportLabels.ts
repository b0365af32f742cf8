import type { CameraFormat, FilmFormat } from '../../formats';
import type { Gear } from '../../gear/gear';
import type { RollStage } from '../../rolls/roll';

type ColumnName =
  | 'aperture'
  | 'brand'
  | 'camera'
  | 'capturedAt'
  | 'channel'
  | 'currency'
  | 'devCost'
  | 'developedAt'
  | 'devNote'
  | 'expiry'
  | 'exposureIndex'
  | 'exposures'
  | 'film'
  | 'finishedAt'
  | 'format'
  | 'frame'
  | 'iso'
  | 'lab'
  | 'lens'
  | 'loadedAt'
  | 'mount'
  | 'name'
  | 'notes'
  | 'purchasedAt'
  | 'purchasePrice'
  | 'quantity'
  | 'salePrice'
  | 'serialNumber'
  | 'shutter'
  | 'soldAt'
  | 'stage'
  | 'status'
  | 'storage'
  | 'type'
  | 'unitPrice';

/** The translated headers and keywords of the exported files. */
export interface ExportLabels {
  columns: Record<ColumnName, string>;
  stages: Record<RollStage, string>;
  filmFormats: Record<FilmFormat, string>;
  cameraFormats: Record<CameraFormat, string>;
  gearTypes: Record<Gear['type'], string>;
  gearStatuses: Record<Gear['status'], string>;
}

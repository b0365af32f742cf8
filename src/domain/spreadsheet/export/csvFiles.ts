import { lightFormat } from 'date-fns/lightFormat';

import { indexById } from '../../../utils/collections';
import { getCalendarDate } from '../../../utils/dates';
import { formatAmount } from '../../../utils/money';
import { formatAperture, formatShutter } from '../../exposure/exposureScales';
import type { Frame } from '../../frames/frame';
import { getGearName, type Gear } from '../../gear/gear';
import { groupRolls } from '../../rolls/groupRolls';
import { ROLL_STAGES, type Roll } from '../../rolls/roll';
import { getStock, type StocksById } from '../../stocks/stock';
import type { ExportLabels } from './ExportLabels';
import { writeCsv } from './writeCsv';

function formatStepDate(instant: string | null): string | null {
  return instant && getCalendarDate(instant);
}

/** Always ends in a unit, because Excel converts a bare "1/30" to a date. */
function formatShutterWithUnit(seconds: number): string {
  const shutter = formatShutter(seconds);
  return shutter.includes('/') ? `${shutter} s` : shutter;
}

/** Writes the rolls by stage. Identical in-stock rolls share a row. */
export function writeRollsCsv(
  rolls: readonly Roll[],
  stocksById: StocksById,
  { columns, stages, filmFormats }: ExportLabels,
): string {
  const rows = groupRolls(rolls)
    .map((group) => ({
      ...group[0],
      stock: getStock(stocksById, group[0].stockId),
      quantity: group.length,
    }))
    .sort((left, right) => ROLL_STAGES.indexOf(left.stage) - ROLL_STAGES.indexOf(right.stage));

  return writeCsv(rows, [
    { header: columns.brand, getText: (row) => row.stock.brand },
    { header: columns.film, getText: (row) => row.stock.model },
    { header: columns.iso, getValue: (row) => row.stock.iso },
    { header: columns.format, getText: (row) => filmFormats[row.format] },
    { header: columns.quantity, getValue: (row) => row.quantity },
    { header: columns.stage, getText: (row) => stages[row.stage] },
    { header: columns.unitPrice, getValue: (row) => formatAmount(row.unitPriceCents) },
    { header: columns.currency, getText: (row) => row.currency },
    { header: columns.purchasedAt, getValue: (row) => row.purchasedAt },
    { header: columns.expiry, getValue: (row) => row.expiry },
    { header: columns.storage, getText: (row) => row.note },
    { header: columns.camera, getText: (row) => row.cameraName },
    { header: columns.lens, getText: (row) => row.lensName },
    { header: columns.exposures, getValue: (row) => row.exposures },
    { header: columns.exposureIndex, getValue: (row) => row.exposureIndex },
    { header: columns.loadedAt, getValue: (row) => formatStepDate(row.loadedAt) },
    { header: columns.finishedAt, getValue: (row) => formatStepDate(row.finishedAt) },
    { header: columns.developedAt, getValue: (row) => formatStepDate(row.developedAt) },
    { header: columns.lab, getText: (row) => row.lab },
    { header: columns.devCost, getValue: (row) => formatAmount(row.devCostCents) },
    { header: columns.devNote, getText: (row) => row.devNote },
  ]);
}

export function writeGearCsv(
  gear: readonly Gear[],
  { columns, cameraFormats, gearTypes, gearStatuses }: ExportLabels,
  currency: string,
): string {
  return writeCsv(gear, [
    { header: columns.type, getText: (item) => gearTypes[item.type] },
    { header: columns.brand, getText: (item) => item.brand },
    { header: columns.name, getText: (item) => item.name },
    { header: columns.format, getText: (item) => item.format && cameraFormats[item.format] },
    { header: columns.mount, getText: (item) => item.mount },
    { header: columns.serialNumber, getText: (item) => item.serialNumber },
    { header: columns.purchasePrice, getValue: (item) => formatAmount(item.purchasePriceCents) },
    { header: columns.currency, getText: () => currency },
    { header: columns.channel, getText: (item) => item.channel },
    { header: columns.purchasedAt, getValue: (item) => item.purchasedAt },
    { header: columns.status, getText: (item) => gearStatuses[item.status] },
    { header: columns.salePrice, getValue: (item) => formatAmount(item.salePriceCents) },
    { header: columns.soldAt, getValue: (item) => item.soldAt },
    { header: columns.notes, getText: (item) => item.notes },
  ]);
}

export function writeFramesCsv(
  frames: readonly Frame[],
  gear: readonly Gear[],
  { columns }: ExportLabels,
): string {
  const gearById = indexById(gear);
  const rows = frames.map((frame) => ({ ...frame, lens: gearById.get(frame.lensId ?? '') }));

  return writeCsv(rows, [
    { header: columns.frame, getValue: (row) => row.frameNumber },
    {
      header: columns.capturedAt,
      getValue: (row) => lightFormat(row.capturedAt, 'yyyy-MM-dd HH:mm'),
    },
    {
      header: columns.aperture,
      getText: (row) => (row.fNumber === null ? null : formatAperture(row.fNumber)),
    },
    {
      header: columns.shutter,
      getText: (row) =>
        row.exposureSeconds === null ? null : formatShutterWithUnit(row.exposureSeconds),
    },
    { header: columns.lens, getText: (row) => (row.lens ? getGearName(row.lens) : null) },
    { header: columns.notes, getText: (row) => row.note },
  ]);
}

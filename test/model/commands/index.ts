import type { Command, CommandContext, CommandGenerators } from '../Command';
import { BACKUP_COMMANDS } from './backupCommands';
import { CUSTOM_STOCK_COMMANDS } from './customStockCommands';
import { FRAME_COMMANDS } from './frameCommands';
import { GEAR_COMMANDS } from './gearCommands';
import { ROLL_COMMANDS } from './rollCommands';
import { SETTINGS_COMMANDS } from './settingsCommands';
import { SPREADSHEET_COMMANDS } from './spreadsheetCommands';
import { STAGE_COMMANDS } from './stageCommands';

export type NamedCommand = Command & { name: string };

const GENERATORS: CommandGenerators = {
  ...BACKUP_COMMANDS,
  ...CUSTOM_STOCK_COMMANDS,
  ...FRAME_COMMANDS,
  ...GEAR_COMMANDS,
  ...ROLL_COMMANDS,
  ...SETTINGS_COMMANDS,
  ...SPREADSHEET_COMMANDS,
  ...STAGE_COMMANDS,
};

const WEIGHTED_GENERATORS = Object.entries(GENERATORS).flatMap(([name, { weight, drawCommand }]) =>
  Array.from({ length: weight }, () => ({ name, drawCommand })),
);

export const COMMAND_NAMES = Object.keys(GENERATORS);

export function drawAnyCommand(context: CommandContext): NamedCommand {
  const { name, drawCommand } = context.random.drawItem(WEIGHTED_GENERATORS);
  const command = drawCommand(context);
  return command ? { ...command, name } : drawAnyCommand(context);
}

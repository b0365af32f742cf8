import type { AppThunk, RootState } from '../../src/store/types';
import type { Random } from '../builders/createRandom';
import type { Model, ModelRecords } from './Model';

export interface CommandContext {
  model: Model;
  /** The same object as `model.records`. */
  records: ModelRecords;
  state: RootState;
  random: Random;
  nowInstant: string;
  today: string;
}

/** One user action. Its methods run after the earlier commands of its step have updated the model. */
export interface Command {
  thunk: AppThunk<unknown>;
  /** False when the app must refuse the action. Without this method it must accept it. */
  isAllowed?(): boolean;
  /** Updates the model after a write, or checks the result of a read. */
  handleSuccess(result: unknown): void;
}

export interface CommandGenerator {
  /** The relative frequency of the command. */
  weight: number;
  /** Returns null when the action needs an earlier one that has not happened. */
  drawCommand: (context: CommandContext) => Command | null;
}

/** By thunk name. A variant of a thunk has a suffix after a colon. */
export type CommandGenerators = Record<string, CommandGenerator>;

import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';

import { BackupError } from '../../src/domain/backup/BackupError';
import { RuleError } from '../../src/domain/RuleError';
import { appActivated, dateChanged } from '../../src/store/calendarSlice';
import { openStore } from '../../src/store/openStore';
import type { AppStore } from '../../src/store/types';
import { getCalendarDate } from '../../src/utils/dates';
import type { Random } from '../builders/createRandom';
import type { FakeStoreServices } from '../createTestStore';
import { flushReminders } from '../flushReminders';
import { assertInvariants } from './assertInvariants';
import { assertReminders } from './assertReminders';
import { drawAnyCommand, type NamedCommand } from './commands';
import { createModel } from './Model';
import { applyReferenceRule } from './modelRules';

type Outcome = 'succeeded' | 'refused' | 'failed';

/** Drives the real store on real SQLite, and the model beside it. */
export class Simulation {
  /** Every event, dispatch and outcome so far, such as "restart" or "loadRoll refused". */
  readonly log: string[] = [];

  private store: AppStore;
  private readonly services: FakeStoreServices;
  private readonly random: Random;
  private readonly model = createModel();
  private readonly firedIds: string[] = [];

  constructor(store: AppStore, services: FakeStoreServices, random: Random) {
    this.store = store;
    this.services = services;
    this.random = random;
  }

  async runStep(): Promise<void> {
    this.setClock(addSeconds(this.services.clock.now, 1));
    const percentile = this.random.drawInteger(1, 100);
    if (percentile <= 45) await this.runCommands(this.drawCommands(1));
    else if (percentile <= 70) await this.runCommands(this.drawCommands(4));
    else if (percentile <= 75) await this.runCommandTwice();
    else if (percentile <= 88) await this.runCommandsWithFailure();
    else if (percentile <= 93) await this.restartApp();
    else if (percentile <= 97) this.advanceClock();
    else this.changePermission();

    await flushReminders();
    await assertInvariants(this.store, this.services, this.model);
    assertReminders(this.store.getState().collection, this.services, this.firedIds);
  }

  private drawCommands(commandCount: number): NamedCommand[] {
    const { now } = this.services.clock;
    const context = {
      model: this.model,
      records: this.model.records,
      state: this.store.getState(),
      random: this.random,
      nowInstant: now.toISOString(),
      today: getCalendarDate(now),
    };
    return Array.from({ length: commandCount }, () => drawAnyCommand(context));
  }

  /** Dispatches `commands` without awaiting any. They must take effect in this order. */
  private async runCommands(commands: NamedCommand[]): Promise<void> {
    this.log.push(`dispatch ${commands.map(({ name }) => name).join(', ')}`);
    const dispatches = commands.map((command) => ({
      command,
      settlement: Promise.allSettled([this.store.dispatch(command.thunk)]),
    }));
    for (const { command, settlement } of dispatches) {
      const [result] = await settlement;
      this.log.push(`${command.name} ${this.applyResult(command, result)}`);
    }
  }

  /** Only a success updates the model, so the invariants detect any trace of the other outcomes. */
  private applyResult(command: NamedCommand, result: PromiseSettledResult<unknown>): Outcome {
    const isAllowed = command.isAllowed?.() ?? true;
    if (result.status === 'fulfilled') {
      if (!isAllowed) throw new Error(`${command.name} succeeded, expected a refusal`);
      command.handleSuccess(result.value);
      applyReferenceRule(this.model.records);
      return 'succeeded';
    }

    const error: unknown = result.reason;
    if (String(error).includes('Injected database failure')) return 'failed';
    if (!isAllowed && (error instanceof RuleError || error instanceof BackupError))
      return 'refused';
    throw error;
  }

  private runCommandTwice(): Promise<void> {
    const commands = this.drawCommands(1);
    return this.runCommands([...commands, ...commands]);
  }

  /** Fails every write, as on a full disk, or one statement at any position of a transaction. */
  private async runCommandsWithFailure(): Promise<void> {
    const { database } = this.services;
    const failingIndex = this.random.drawInteger(0, 8);
    let statementIndex = 0;
    if (this.random.drawItem([true, false, false])) database.failWrites();
    else database.shouldFail = (sql) => sql !== 'ROLLBACK' && statementIndex++ === failingIndex;

    this.log.push('database failure');
    await this.runCommands(this.drawCommands(2));
    await flushReminders();
    database.clearFailures();
    await assertInvariants(this.store, this.services, this.model);
    // The failure can hit the write of the reminder fields, which the next reconciliation repeats.
    this.activateApp();
  }

  private async restartApp(): Promise<void> {
    const { presentedNotifications } = this.services.notifications;
    const presentedCount = presentedNotifications.length;
    this.log.push('restart');
    this.store = await openStore(this.services);
    await flushReminders();
    expect(presentedNotifications).toHaveLength(presentedCount);
  }

  private advanceClock(): void {
    const now = addHours(this.services.clock.now, this.random.drawInteger(1, 20 * 24));
    this.log.push(`clock ${now.toISOString()}`);
    this.setClock(now);
    if (this.random.drawItem([true, false])) this.activateApp();
    else this.store.dispatch(dateChanged(getCalendarDate(now)));
  }

  private changePermission(): void {
    const permission = this.random.drawItem(['granted', 'granted', 'granted', 'blocked'] as const);
    this.log.push(`permission ${permission}`);
    this.services.notifications.permission = permission;
    this.activateApp();
  }

  private activateApp(): void {
    this.log.push('foreground');
    this.store.dispatch(appActivated(getCalendarDate(this.services.clock.now)));
  }

  private setClock(now: Date): void {
    const { clock, notifications } = this.services;
    for (const { id, date } of notifications.pendingNotifications) {
      if (date > clock.now && date <= now) this.firedIds.push(id);
    }
    clock.now = now;
  }
}

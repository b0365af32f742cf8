import { runInThisContext } from 'node:vm';

/** Calls the synchronous `computeResult` with `timeZone` (an IANA name) as the local time zone. */
export function runInTimeZone<Result>(timeZone: string, computeResult: () => Result): Result {
  // Jest gives a test file a copy of `process.env`; Node applies TZ only from the original.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const previousTimeZone = environment.TZ;
  environment.TZ = timeZone;
  try {
    return computeResult();
  } finally {
    if (previousTimeZone === undefined) delete environment.TZ;
    else environment.TZ = previousTimeZone;
  }
}

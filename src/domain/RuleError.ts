type RuleErrorCode =
  | 'recordMissing'
  | 'stageChanged'
  | 'cameraUnavailable'
  | 'cameraHoldsRoll'
  | 'stepDateOutOfRange'
  | 'tooManyRolls'
  | 'stockInUse'
  | 'rollFull'
  | 'exposuresBelowFrames';

/** A refusal by a domain rule. `code` selects the text that the user sees. */
export class RuleError extends Error {
  readonly code: RuleErrorCode;

  constructor(code: RuleErrorCode, message: string) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
  }
}

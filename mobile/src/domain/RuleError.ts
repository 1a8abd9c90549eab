type RuleErrorCode =
  | 'not_found'
  | 'task_unavailable'
  | 'limit_reached'
  | 'date_out_of_range'
  | 'amount_out_of_range'
  | 'reward_unavailable'
  | 'out_of_stock'
  | 'insufficient_balance'
  | 'already_spent'
  | 'already_decided'
  | 'undo_expired'
  | 'too_many_records';

/** A write that the family's rules refuse. `userMessage` is the text to show. */
export class RuleError extends Error {
  readonly code: RuleErrorCode;
  readonly userMessage: string;

  constructor(code: RuleErrorCode, userMessage: string) {
    super(`write refused with code ${code}`);
    this.name = 'RuleError';
    this.code = code;
    this.userMessage = userMessage;
  }
}

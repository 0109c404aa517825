/** A write that the current records forbid. `messageKey` is a translation key. */
export class RuleError extends Error {
  constructor(messageKey) {
    super(`Write violates the rule ${messageKey}`);
    this.name = 'RuleError';
    this.messageKey = messageKey;
  }
}

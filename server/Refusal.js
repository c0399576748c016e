/** A request that the server turns down. The message is shown to the user as it is. */
export class Refusal extends Error {
  /** `details` are extra fields for the answer's body; `cause` is logged and never sent. */
  constructor(status, code, message, { details, headers = {}, cause } = {}) {
    super(message, { cause });
    this.status = status;
    this.code = code;
    this.details = details;
    this.headers = headers;
  }
}

/** A message did not leave. The reason is our own wording, since a gateway's quotes the address. */
export class SendFailure extends Error {
  /** Trying again would not help. */
  readonly permanent: boolean;

  constructor(reason: string, { permanent = false, cause }: { permanent?: boolean; cause?: unknown } = {}) {
    super(reason, { cause });
    this.permanent = permanent;
  }
}

export function toSendFailure(error: unknown): SendFailure {
  return error instanceof SendFailure ? error : new SendFailure("It could not be sent", { cause: error });
}

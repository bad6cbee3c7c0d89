export type BackendFailureReason =
  | 'notConfigured'
  | 'unreachable'
  | 'notFound'
  | 'badResponse';

export class BackendError extends Error {
  readonly reason: BackendFailureReason;

  constructor(reason: BackendFailureReason, message: string) {
    super(message);
    this.name = 'BackendError';
    this.reason = reason;
  }
}

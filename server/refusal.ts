const statuses = {
  bad_request: 400,
  bad_email: 400,
  bad_code: 400,
  unauthorized: 401,
  not_found: 404,
  too_large: 413,
  too_many_requests: 429,
  mail_not_sent: 503,
  unavailable: 503,
};

/** An answer other than success, which the client gets as `{"error": reason}`. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly reason: keyof typeof statuses,
    readonly headers: Record<string, string> = {},
  ) {
    super(reason);
    this.status = statuses[reason];
  }
}

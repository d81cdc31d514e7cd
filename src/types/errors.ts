/** An error whose `message` is written for the user and is shown unchanged. */
export class DisplayableError extends Error {
  /** Replaces the default title of the dialog. */
  readonly title: string | undefined;

  constructor(message: string, options?: ErrorOptions & { title?: string }) {
    super(message, options);
    this.title = options?.title;
  }
}

/** A failure of this device's microphone. Its words are `live.problems.<code>` in the locale files. */
export class CaptureError extends Error {
  constructor(code, cause) {
    super(code, { cause });
    this.name = 'CaptureError';
    this.code = code;
  }

  static from(error) {
    return error instanceof CaptureError ? error : new CaptureError('microphone_failed', error);
  }

  toJSON() {
    return { code: this.code, isLocal: true };
  }
}

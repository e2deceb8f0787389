/** A read that failed for a reason that the caller can act on. */
export class PhotoReadError extends Error {
  /**
   * @param {'unsupported_file_type' | 'unreadable_file' | 'too_many_pixels' | 'reader_busy' | 'read_timeout' | 'read_failed'} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'PhotoReadError';
    this.code = code;
  }
}

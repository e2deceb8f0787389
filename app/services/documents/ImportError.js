/** A file that the app refuses to attach. */
export class ImportError extends Error {
  /**
   * @param {'empty_file' | 'file_too_large' | 'unsupported_file_type' | 'unreadable_file' | 'too_many_pixels'
   *   | 'photo_required' | 'number_not_confirmed'} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'ImportError';
    this.code = code;
  }
}

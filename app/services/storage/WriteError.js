/** A local write that was refused. Nothing was changed. */
export class WriteError extends Error {
  /**
   * @param {'member_limit' | 'case_file_limit' | 'case_size_limit' | 'file_too_large' | 'case_locked' | 'storage_full'} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'WriteError';
    this.code = code;
  }
}

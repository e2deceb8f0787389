/** Refuses one mutation and lets the rest of its batch commit. A handler throws it before it writes anything. */
export class MutationRejection extends Error {
  /**
   * @param {string} code
   */
  constructor(code) {
    super(`mutation rejected with code ${code}`);
    this.code = code;
  }
}

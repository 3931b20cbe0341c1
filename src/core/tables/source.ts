/** Where a bundled fact comes from. */
export interface Sourced {
  source: string;
  /** The address of the page that was read. */
  readAt: string;
  /** The day it was read, as YYYY-MM-DD. */
  checkedDate: string;
  /** How old that page's text is, where known. */
  edition?: string;
  /** A report of the fact was read, and not the original. */
  secondary?: boolean;
}

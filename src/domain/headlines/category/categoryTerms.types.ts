import type { TermList } from '../text/termList';

/** The evidence for one category. Only the longest term at a position counts. */
export interface CategoryTerms {
  /** Outweighs a strong term of another category. */
  decisive: TermList;
  /** Sufficient alone. */
  strong: TermList;
  /** Needs one more term, or the category of the query that returned the headline. */
  moderate: TermList;
  /** An everyday word of the field. At most two count. */
  weak: TermList;
  /** Evidence against the category. */
  contrary: TermList;
}

import type { TermList } from '../text/termList';

/** The evidence for one category. Only the longest term at a position counts. */
export interface CategoryTerms {
  /** Outweighs a strong term of another category, and survives one contrary term. */
  decisive: TermList;
  /** Sufficient alone. */
  strong: TermList;
  /** Needs one more term, or the category of the query that returned the headline. */
  moderate: TermList;
  /** An everyday word for what happens. No number of them is sufficient. */
  weak: TermList;
  /** Who or what is involved. Trade news names several, so no number of them is sufficient. */
  setting: TermList;
  /** A `setting` term that is rare outside the field, and weighs as much as a moderate one. */
  typicalSetting: TermList;
  /** Evidence against the category. */
  contrary: TermList;
}

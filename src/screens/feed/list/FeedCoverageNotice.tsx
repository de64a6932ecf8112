import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectFeedCoverage } from '../../../store/selectors/feedSelectors';
import { CoverageNotice } from '../../coverage/CoverageNotice';

/** Prevents a short or empty list from implying that little has happened. */
export const FeedCoverageNotice = () => (
  <CoverageNotice coverage={useAppSelector(selectFeedCoverage, shallowEqual)} />
);

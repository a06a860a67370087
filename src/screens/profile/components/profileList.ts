import type { Spot } from '../../../api/spotDetail';
import type { PagedListProps } from '../../../components/PagedList';

/** What a profile screen passes to the list that scrolls its header. */
export type ProfileListProps = Pick<
  PagedListProps<Spot>,
  'headerQuery' | 'ListHeaderComponent' | 'onScroll' | 'ref'
>;

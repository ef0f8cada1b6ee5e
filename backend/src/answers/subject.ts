import type { Query } from '../assistant/query.js';
import type { ActivityKey, EntryKind } from '../common/enums.js';
import type { Category } from '../ledger/category-tree.js';

export interface NamedRow {
  id: string;
  name: string;
}

/** The records that a query selects, with its names and references resolved to stored rows. */
export interface Subject {
  type: Query['subject'];
  measure?: Query['measure'];
  category?: Category;
  additionalCategories?: Category[];
  account?: NamedRow;
  person?: NamedRow;
  place?: NamedRow;
  activityKey?: ActivityKey;
  entryKind?: EntryKind;
  searchText?: string;
}

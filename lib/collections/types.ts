/** What the user chooses about a collection. */
export interface CollectionSettings {
  name: string;
  type: 'manual' | 'smart';
  terms: string[];
  excludedTerms: string[];
  matchMode: 'any' | 'all';
  searchNetwork: boolean;
}

/** A stretch of time whose posts a network search did not see. */
export interface Gap {
  /** `busy`: more matched than one run takes. `away`: they are older than the search reaches. */
  cause: 'busy' | 'away';
  from: number;
  to: number;
}

/** How far one network query has been read. */
export interface SearchCursor {
  sinceId: string | null;
  searchedAt: number;
}

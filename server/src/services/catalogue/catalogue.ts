/** Also the name of the catalogue's table. */
export type CatalogueName = 'drugs' | 'foods';

/** The columns that both tables have. Each `*_words` column is a `tsvector` literal. */
export interface CatalogueRow {
  code: string;
  /** Every word that a query may contain. */
  search_words: string;
  /** Orders rows that match a query equally well. */
  sort_order: number;
}

export interface CatalogueRelease {
  /** Versions of one catalogue sort by age as strings. */
  version: string;
  rows: CatalogueRow[];
}

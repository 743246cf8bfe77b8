export interface SectorSummary {
  /** The source's Korean sector name, as in `Stock.sector`. */
  sector: string;
  stockCount: number;
  /** In won. */
  marketCap: number;
  /** Simple means over the stocks that traded on the latest day; null when there is no value. */
  averageChangePct: number | null;
  averageScore: number | null;
}

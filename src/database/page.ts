/** The rows of a list that one query reads. */
export interface Page {
  limit: number;
  offset: number;
}

/** "PO 7781". A number that already starts with the label, such as "PO-7781", is left as it is. */
export function formatPoNumber(poNumber: string): string {
  return /^PO(?![a-z])/i.test(poNumber) ? poNumber : `PO ${poNumber}`;
}

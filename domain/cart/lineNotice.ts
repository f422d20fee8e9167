/** Reports a line that the app dropped or changed on the user's behalf. */
export interface LineNotice {
  /** Empty when the item is gone and no snapshot of it exists. */
  partNumber: string;
  reason: 'itemDeleted' | 'unitChanged' | 'cutsOverLimit' | 'cartFull' | 'quantityCapped';
}

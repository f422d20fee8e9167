/** Text written into exported CSV files. The importer accepts all of it, in every language. */
export const csv = {
  columns: {
    name: 'Name',
    partNumber: 'Part number',
    maker: 'Maker',
    spec: 'Specification',
    category: 'Category',
    unit: 'Unit',
    step: 'Step',
    isCutLength: 'Cut length',
    note: 'Note',
  },
  totalsColumns: {
    siteName: 'Site',
    totalQty: 'Total quantity',
    orderCount: 'Orders',
  },
  units: {
    pcs: 'pcs',
    m: 'm',
    roll: 'roll',
    box: 'box',
    set: 'set',
    rigidLength: 'length',
    bag: 'bag',
  },
  categories: {
    cable: 'Cable',
    conduit: 'Conduit',
    device: 'Wiring devices',
    box: 'Boxes',
    lighting: 'Lighting',
    other: 'Other',
  },
  yes: 'Yes',
  no: 'No',
};

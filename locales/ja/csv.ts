import type { csv as englishCsv } from '@/locales/en/csv';

export const csv: typeof englishCsv = {
  columns: {
    name: '品名',
    partNumber: '品番',
    maker: 'メーカー',
    spec: '規格',
    category: '分類',
    unit: '単位',
    step: '増減量',
    isCutLength: '切り売り',
    note: '備考',
  },
  totalsColumns: {
    siteName: '現場名',
    totalQty: '合計数量',
    orderCount: '注文回数',
  },
  units: {
    pcs: '個',
    m: 'm',
    roll: '巻',
    box: '箱',
    set: '組',
    rigidLength: '本',
    bag: '袋',
  },
  categories: {
    cable: '電線・ケーブル',
    conduit: '電線管',
    device: '配線器具',
    box: 'ボックス',
    lighting: '照明',
    other: 'その他',
  },
  yes: 'はい',
  no: 'いいえ',
};

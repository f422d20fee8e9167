import type { toasts as englishToasts } from '@/locales/en/toasts';
import { formatNumber } from '@/locales/formatNumber';

export const toasts: typeof englishToasts = {
  orderSaved: '注文を履歴に保存しました',
  orderLoaded: '注文をカートに入れました',
  orderDeleted: '注文を削除しました',
  itemsMissing: (count) => `${count}件の品目はカタログにありません`,
  linesNeedCheck: (count) => `${count}件が前回と異なります。カートを確認してください`,
  staleLinesRemoved: (count) => `品目が変更されたため、${count}件をカートから外しました`,
  linesRemoved: (count) =>
    count === 1 ? 'カートから外しました' : `${count}品目をカートから外しました`,
  cartCleared: 'カートを空にしました',
  cartFull: (count) => `カートは${count}件までです。先にこの注文を送ってください。`,
  itemSaved: '品目を保存しました',
  itemAddedToCart: '品目を保存してカートに入れました',
  itemDeleted: '品目を削除しました',
  itemsImported: (count) => `${formatNumber(count)}件の品目を取り込みました`,
  presetRestored: '初期の内容に戻しました',
  presetsReset: '標準品目を初期状態に戻しました',
  hiddenFromFrequent: '「よく使う」から隠しました',
  textCopied: '本文をコピーしました',
  copyFailed: 'コピーできませんでした。もう一度お試しください。',
  shareFailed: 'ファイルを共有できませんでした。空き容量を確認してください。',
  backupImported: 'バックアップを読み込みました',
  writeFailed: '保存できませんでした。アプリを開いている間は変更が残ります。',
};

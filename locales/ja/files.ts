import type { filesText as englishText } from '@/locales/en/files';
import { formatNumber } from '@/locales/formatNumber';

const ORDERS_UNAVAILABLE =
  '一部の注文を読み取れませんでした。アプリを完全に終了して、開き直してからお試しください。';

export const filesText: typeof englishText = {
  backup: {
    section: 'バックアップ',
    export: 'バックアップを書き出す',
    neverExported: 'まだ書き出していません',
    formatLastExport: (date) => `前回の書き出し開始: ${date}`,
    import: 'バックアップを読み込む',
    importSummary: 'この端末のデータをすべて置き換えます',
    onlyCopy:
      'データはこの端末にしかありません。紛失や機種変更のときに残るのは、書き出したファイルだけです。',
    exportFailedTitle: '書き出せませんでした',
    exportFailures: {
      tooLarge: '100MBを超えるため、読み込めないファイルになります。古い注文を削除してください。',
      ordersUnavailable: ORDERS_UNAVAILABLE,
      failed: 'ファイルを作成または共有できませんでした。空き容量を確認してください。',
    },
    checking: 'ファイルを確認しています',
    importing: 'バックアップを読み込んでいます',
    rejectedTitle: 'このファイルは読み込めません',
    rejections: {
      unreadable: 'ファイルを開けませんでした。端末にダウンロードしてからお試しください。',
      tooLarge: '100MBを超えています。',
      corrupt: '壊れているか、途中で切れているか、JSONファイルではありません。',
      foreign: 'Sparkslipのバックアップではありません。',
      newerFormat: '新しいバージョンのSparkslipで作られています。先にアプリを更新してください。',
      invalidData: '正しくないデータが含まれています:',
    },
    nothingChanged: 'データは変更されていません。',
    confirmTitle: 'すべてのデータを置き換えますか？',
    formatConfirmMessage: (date) => `この端末の内容は、${date}のバックアップに置き換わります。`,
    onPhone: 'この端末',
    inFile: 'ファイル',
    counts: {
      orders: '注文',
      ownItems: 'マイ品目',
      changedPresets: '変更した標準品目',
      suppliers: '仕入先',
      cartLines: 'カートの品目',
    },
    replaceAll: 'すべて置き換える',
    importFailures: {
      notSaved: {
        title: '読み込みましたが、未保存です',
        message: '端末の空き容量を増やしてください。先にアプリを閉じると、以前のデータに戻ります。',
      },
      ordersUnavailable: { title: '読み込めませんでした', message: ORDERS_UNAVAILABLE },
    },
  },
  csvImport: {
    title: 'CSVから取り込む',
    summary: '自社の材料一覧をマイ品目に追加',
    introTitle: '材料一覧を取り込む',
    introMessage:
      '「品名」と「品番」の列があるCSVで保存してください。メーカー・規格・単位・分類は任意です。',
    chooseFile: 'CSVファイルを選ぶ',
    getTemplate: 'ひな形を書き出す',
    exportItems: 'マイ品目をCSVで書き出す',
    exportTooLarge: {
      title: '1つのCSVに収まりません',
      message: '5MBを超えるため、取り込めないファイルになります。バックアップをお使いください。',
    },
    reading: 'ファイルを読んでいます',
    importing: '品目を取り込んでいます',
    rejectedTitle: 'このファイルは取り込めません',
    unreadable: 'ファイルを開けませんでした。端末にダウンロードしてからお試しください。',
    previewTitle: '内容の確認',
    previewHint: '取り込むまで何も変わりません。エラーの行は取り込まれません。',
    chooseAnother: '別のファイル',
    statuses: { new: '新規', changed: '変更', unchanged: '変更なし', rejected: 'エラー' },
    formatRowNumber: (rowNumber) => `${formatNumber(rowNumber)}行目`,
    formatImport: (count) => `${formatNumber(count)}件を取り込む`,
    nothingToImport: '取り込む品目はありません',
    causes: {
      tooLarge: () => '5MBを超えています。ファイルを分けてください。',
      workbook: () => '表計算ソフトのブックです。先にCSV形式で保存してください。',
      notText: () => 'テキストファイルではありません。「CSV UTF-8」形式で保存してください。',
      empty: () => '品目の行がありません。',
      missingColumn: (field) => `「${field}」の列がありません。`,
      duplicateColumn: (field, value) =>
        `${field}の列が複数あります（${value}）。1つを残して見出しを変えてください。`,
      unclosedQuote: () => '引用符（"）が閉じられていません。',
      missingValue: (field) => `${field}が空です。`,
      tooLong: (field) => `${field}が長すぎます。`,
      unknownUnit: (_field, value) => `「${value}」は使えない単位です。`,
      invalidStep: (_field, value) => `増減量「${value}」は1〜9,999の整数ではありません。`,
      invalidCutLength: (field, value) =>
        `${field}が「${value}」です。切り売りは「はい」か「いいえ」で、「はい」の単位はmです。`,
      extraCells: () => '見出しよりセルが多い行です。カンマを含む文字は引用符で囲んでください。',
      duplicateRow: (_field, value) => `${value}行目と重複しています。`,
      tooManyItems: () => 'マイ品目の上限（10,000件）を超えます。',
    },
  },
};

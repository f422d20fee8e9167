import type { shellText as englishText } from '@/locales/en/shell';
import { formatNumber } from '@/locales/formatNumber';

export const shellText: typeof englishText = {
  tabs: {
    Catalog: 'カタログ',
    Frequent: 'よく使う',
    Cart: 'カート',
    History: '履歴',
    Settings: '設定',
  },
  common: {
    back: '戻る',
    close: '閉じる',
    cancel: 'キャンセル',
    ok: 'OK',
    yes: 'はい',
    no: 'いいえ',
    save: '保存',
    delete: '削除',
    done: '完了',
    undo: '元に戻す',
    retry: '再試行',
    required: '必須',
    clearSearch: '検索をクリア',
    keepAppOpen: 'アプリを開いたままお待ちください。',
    discardTitle: '変更を破棄しますか？',
    discardMessage: 'この画面で変更した内容は残りません。',
    discard: '破棄する',
    keepEditing: '編集を続ける',
    formatLineCount: (count) => `${count}品目`,
    formatItemCount: (count) => `${formatNumber(count)}件`,
    formatOrderCount: (count) => `注文${formatNumber(count)}件`,
  },
  fieldErrors: {
    required: '入力してください。',
    formatTooLong: (maxLength) => `${formatNumber(maxLength)}文字以内で入力してください。`,
    formatInvalidNumber: (maximum) => `1〜${formatNumber(maximum)}の整数を入力してください。`,
    formatInvalidAddress: (address) => `「${address}」は正しいメールアドレスではありません。`,
    formatTooManyAddresses: (maxCount) =>
      maxCount === 1
        ? 'ここには1件だけ入力し、ほかはCCに入れてください。'
        : `アドレスは${maxCount}件までです。`,
  },
  app: {
    notSavedTitle: '保存されていません',
    notSavedMessage: 'アプリを閉じる前に、端末の空き容量を増やしてください。',
    damagedTitle: '保存データの一部が壊れていました',
    formatDamagedMessage: (areas) =>
      `対象: ${areas.join('、')}。ほかのデータは無事です。バックアップから戻せます。`,
    dataAreas: {
      manifest: '索引（修復済み）',
      settings: '設定',
      suppliers: '仕入先',
      usage: 'よく使う',
      cart: 'カート',
      pendingOrder: '未確認の注文',
      items: 'マイ品目',
      order: '履歴',
    },
    loadErrorTitle: 'データを開けませんでした',
    loadFailures: {
      readFailed:
        '端末のストレージを読み取れませんでした。アプリを完全に終了して、開き直してください。',
      missingManifest:
        '保存データの索引がないか、壊れています。アプリを完全に終了して、開き直してください。',
      newerFormat: '新しいバージョンのSparkslipで保存されたデータです。アプリを更新してください。',
    },
    loadErrorAdvice:
      'データは変更も削除もされていません。アンインストールするとデータが消えるため、バックアップがある場合だけにしてください。',
    renderErrorTitle: '問題が発生しました',
    renderErrorMessage:
      '画面を表示できませんでした。データは残っており、バックアップを書き出せます。',
  },
};

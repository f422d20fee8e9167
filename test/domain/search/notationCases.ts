import { createCases, type SearchCase, selectPresets } from './searchCase';

export const NOTATION_CASES: readonly SearchCase[] = [
  ...createCases(selectPresets('vvf', 'VVF2.0-3C', /^VVF cable/), 'VVF 2.0-3C 黒白赤'),
  ...createCases(selectPresets('cv', 'CV38SQ-2C'), 'cv 2c 38 sqmm'),
  ...createCases(selectPresets('raceway', 'MM2 40×45'), '第二種金属線ぴ 40×45'),
  ...createCases(selectPresets('outlet', 'WK4602SK'), '防雨コンセント 2口'),
  ...createCases(selectPresets('data-outlet', 'NR3170W'), '情報コンセント CAT6'),
  ...createCases(selectPresets('consumer-unit', 'BQR36204'), 'ホーム分電盤 主幹60A 20+4'),
  ...createCases(
    selectPresets('pull-box', '300×300×150'),
    'P.BOX 300x300x150',
    'PB 300□×150',
    'プルボックス W300×H300×D150',
  ),
  ...createCases(selectPresets('downlight', 'LGD1108LLE1'), 'ﾀﾞｳﾝﾗｲﾄ 60W相当 電球色'),
  ...createCases(selectPresets('earth-rod', 'φ10×1500'), 'アース棒 φ10×1500L'),
  ...createCases(selectPresets('photocell', '100V 10A'), '自動点滅器 AC100V 10A'),
];

import type { Category } from './categories';
import { themeColors } from './theme';

/** The three tones of one drawn object, from darkest to lightest. */
export interface Tones {
  line: string;
  body: string;
  face: string;
}

interface TileColors {
  background: string;
  tones: Tones;
}

export const tileColors: Record<'light' | 'dark', Record<Category, TileColors>> = {
  light: {
    cable: {
      background: themeColors.light.primaryTint,
      tones: { line: '#5B6272', body: '#BCC2CD', face: '#FFFFFF' },
    },
    conduit: {
      background: themeColors.light.secondaryTint,
      tones: { line: '#0F6B64', body: '#7CCBBF', face: '#FFFFFF' },
    },
    device: {
      background: '#E0EDFC',
      tones: { line: '#1F5AA6', body: '#A3C6F2', face: '#FFFFFF' },
    },
    box: {
      background: '#EAE8FC',
      tones: { line: '#4B49A3', body: '#B3B3EC', face: '#FFFFFF' },
    },
    lighting: {
      background: themeColors.light.warningTint,
      tones: { line: '#8A5300', body: '#FFC94D', face: '#FFFFFF' },
    },
    other: {
      background: '#E9EDF1',
      tones: { line: '#465366', body: '#B0BCCB', face: '#FFFFFF' },
    },
  },
  dark: {
    cable: {
      background: themeColors.dark.primaryTint,
      tones: { line: '#6B7282', body: '#B4BAC6', face: '#F4F2EE' },
    },
    conduit: {
      background: themeColors.dark.secondaryTint,
      tones: { line: '#17776E', body: '#6CCBBD', face: '#E3F7F3' },
    },
    device: {
      background: '#203650',
      tones: { line: '#2F6BB5', body: '#9CC2F0', face: '#F1F6FD' },
    },
    box: {
      background: '#303159',
      tones: { line: '#5654AE', body: '#A9AAE6', face: '#ECECFC' },
    },
    lighting: {
      background: themeColors.dark.warningTint,
      tones: { line: '#9A6A14', body: '#FFC94D', face: '#FFF8E6' },
    },
    other: {
      background: '#323946',
      tones: { line: '#5F6E85', body: '#AEBACA', face: '#F1F4F8' },
    },
  },
};

/** Real product colors. Black has a lighter line and white a darker one, to show on any tile. */
export const materialTones = {
  black: { line: '#7D8290', body: '#23242F', face: '#565A68' },
  white: { line: '#6B7282', body: '#FFFFFF', face: '#DDE1E8' },
  red: { line: '#961B16', body: '#E0362C', face: '#F79A92' },
  green: { line: '#12642F', body: '#27A552', face: '#9BE0B1' },
  yellow: { line: '#947000', body: '#FFD52E', face: '#FFF2B3' },
  blue: { line: '#1A479B', body: '#3579E6', face: '#A6C7FA' },
  gray: { line: '#5B6272', body: '#A4AAB7', face: '#E2E5EB' },
  orange: { line: '#A64208', body: '#F9852B', face: '#FFCFA3' },
  copper: { line: '#96491A', body: '#E8944A', face: '#FBD5AC' },
} satisfies Record<string, Tones>;

/** Each rule takes one element of the rendered tree and returns its violations. */

import { Platform, processColor, StyleSheet } from 'react-native';

import type { ThemeColors } from '@/constants/theme';
import { findAncestor, getLabel } from '@/test/support/treeQueries';

const MIN_TARGET_SIZE = 48;
const MIN_CONTRAST_RATIO = 4.5;

/** Roles for which React Native sets a trait or an announcement, by the prop that holds them. */
const NATIVE_CONTROL_ROLES = {
  role: ['button', 'radio', 'switch', 'tab', 'progressbar'],
  accessibilityRole: ['adjustable', 'search'],
};

/** Names and addresses that are written in Latin letters in Japanese too. */
const LATIN_NAME = /Sparkslip|English|Panasonic|Excel|[\w.]+@[\w.]+|\w+\.csv/g;

export const getStyle = (element) => StyleSheet.flatten(element.props.style) ?? {};
const getOwnText = (element) => element.children.filter((child) => typeof child === 'string');
const isInput = (element) => element.type === 'TextInput';
const isPressable = ({ props }) => props.onClick !== undefined;

function describeElement(element): string {
  return `${element.type} "${getLabel(element) ?? getOwnText(element).join('')}"`;
}

/** A text input has a role of its own. iOS has no tab trait: it reads tabs from a `tabbar`. */
function hasNativeRole(element): boolean {
  const { role, accessibilityRole } = element.props;
  if (role === 'tab' && Platform.OS === 'ios') {
    const { props } = element.parent;
    return props.role === undefined && props.accessibilityRole === 'tabbar';
  }
  if (role) return NATIVE_CONTROL_ROLES.role.includes(role);
  if (accessibilityRole) return NATIVE_CONTROL_ROLES.accessibilityRole.includes(accessibilityRole);
  return isInput(element);
}

export function checkRoleAndLabel(element): string[] {
  const { accessibilityActions = [], 'aria-modal': ariaModal } = element.props;
  const isControl = isPressable(element) || isInput(element) || accessibilityActions.length > 0;
  return [
    isControl && !hasNativeRole(element) && `has no role that ${Platform.OS} announces`,
    isControl && !getLabel(element) && 'has no label',
    // VoiceOver reads the English `name` of an action without a label.
    accessibilityActions.some((action) => !action.label) && 'has an action without a label',
    ariaModal && 'uses aria-modal, which a View drops',
  ]
    .filter(Boolean)
    .map((violation) => `${describeElement(element)} ${violation}`);
}

function fillsParentWidth(element): boolean {
  const { width, flex, flexGrow, alignSelf } = getStyle(element);
  const { flexDirection = 'column', alignItems = 'stretch' } = getStyle(element.parent);
  if (width !== undefined) return false;
  return flexDirection === 'row' ? (flexGrow ?? flex) > 0 : (alignSelf ?? alignItems) === 'stretch';
}

export function checkTargetSize(element): string[] {
  if (!isPressable(element) && !isInput(element)) return [];
  const { width = 0, minWidth = 0, height = 0, minHeight = 0 } = getStyle(element);
  const { hitSlop } = element.props;
  const getSlop = (side: string) =>
    typeof hitSlop === 'number' ? hitSlop : (hitSlop?.[side] ?? 0);
  const targetWidth = Math.max(width, minWidth) + getSlop('left') + getSlop('right');
  const targetHeight = Math.max(height, minHeight) + getSlop('top') + getSlop('bottom');
  const isWideEnough = targetWidth >= MIN_TARGET_SIZE || fillsParentWidth(element);
  return isWideEnough && targetHeight >= MIN_TARGET_SIZE
    ? []
    : [`${describeElement(element)} is ${targetWidth} × ${targetHeight}`];
}

/** The relative luminance of WCAG 2. */
function computeLuminance(color: string): number {
  const [red, green, blue] = [16, 8, 0].map((shift) => {
    const channel = (((processColor(color) as number) >> shift) & 0xff) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function computeContrastRatio(first: string, second: string): number {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function hasBackground(element): boolean {
  const alpha = ((processColor(getStyle(element).backgroundColor) as number) ?? 0) >>> 24;
  return alpha > 0;
}

function listTextColors(element): string[] {
  if (isInput(element)) return [getStyle(element).color, element.props.placeholderTextColor];
  const isIcon = element.props['aria-hidden'];
  return !isIcon && getOwnText(element).length > 0 ? [getStyle(element).color] : [];
}

/** A color from outside `colors` is a violation too: it shows that the theme did not apply. */
export function checkContrast(element, colors: ThemeColors): string[] {
  const findToken = (color: string) =>
    Object.keys(colors).find((token) => processColor(colors[token]) === processColor(color));

  return listTextColors(element).flatMap((color) => {
    const { backgroundColor } = getStyle(
      hasBackground(element) ? element : findAncestor(element, hasBackground),
    );
    const tokens = [color, backgroundColor].map(findToken);
    if (tokens.includes(undefined)) {
      return [`${describeElement(element)} is ${color} on ${backgroundColor}, outside the theme`];
    }
    const ratio = computeContrastRatio(color, backgroundColor);
    return ratio >= MIN_CONTRAST_RATIO ? [] : [`${tokens.join(' on ')} is ${ratio.toFixed(2)}:1`];
  });
}

/** Part numbers and units such as `VVF` and `mm` have no three lowercase letters in a row. */
export function checkTranslation(element): string[] {
  const { props } = element;
  return [
    ...getOwnText(element),
    getLabel(element),
    props.placeholder,
    props.value,
    props.accessibilityHint,
    props['aria-valuetext'] ?? props.accessibilityValue?.text,
    ...(props.accessibilityActions ?? []).map((action) => action.label),
  ]
    .filter((text) => typeof text === 'string' && /[a-z]{3}/.test(text.replace(LATIN_NAME, '')))
    .map((text) => `"${text}" is not Japanese`);
}

// The library's View, Text and Pressable each come ready to be measured, dragged and stacked, and a browser
// pays for that in every one. These take the same styles and roles, and are a single element each.
import { unstable_createElement as createElement } from 'react-native-web';
import type { BoxProps, TargetProps, WordsProps } from '../../ui';
import './elements.css';

const cssClass = (name: string) => ({ $$css: true, [name]: name });
const [BOX, WORDS, TARGET] = ['box', 'words', 'target'].map(cssClass);
const CLAMPED = cssClass('clamped');

export const box = ({ accessible, style, ...rest }: BoxProps) =>
  createElement('div', { ...rest, style: [BOX, style] });

export const words = ({
  allowFontScaling,
  maxFontSizeMultiplier,
  selectable,
  numberOfLines,
  style,
  ...rest
}: WordsProps) =>
  createElement('span', {
    ...rest,
    style: [WORDS, style, numberOfLines && [CLAMPED, { WebkitLineClamp: numberOfLines }]],
  });

export const target = ({ onPress, style, ...rest }: TargetProps) =>
  createElement('button', { ...rest, onClick: onPress, style: [BOX, TARGET, style] });

import { createElement } from 'react';
import type { CircleProps, GProps, PathProps, SvgProps } from 'react-native-svg';
import type { SvgTag } from './host';
import { useTheme } from './theme';

const element = <Props>(tag: SvgTag) =>
  function SvgElement(props: Omit<Props, 'style'>) {
    return createElement(useTheme().svg(tag), props);
  };

export const Svg = element<SvgProps>('svg');
export const G = element<GProps>('g');
export const Path = element<PathProps>('path');
export const Circle = element<CircleProps>('circle');

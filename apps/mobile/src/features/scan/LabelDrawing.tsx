import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../ui';

/** The back of a bottle, with a viewfinder around its list. */
export function LabelDrawing() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={180} height={190} viewBox="0 0 180 190">
        <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Rect x={73} y={6} width={34} height={24} rx={4} fill={colors.primary} stroke={colors.primary} />
          <Path
            d="M76 30h28c4 12 30 10 30 34v106a14 14 0 0 1-14 14H60a14 14 0 0 1-14-14V64c0-24 26-22 30-34z"
            fill={colors.soft}
            stroke={colors.primary}
          />
          <Rect x={55} y={78} width={70} height={82} rx={6} fill={colors.card} />
          <Path d="M64 91h30" stroke={colors.primary} strokeWidth={4} />
          <Path
            d="M64 104h14m6 0h32M64 115h30m6 0h16M64 126h20m6 0h26M64 137h36m6 0h10M64 148h24"
            stroke={colors.outline}
          />
          <Path
            d="M28 88V76a8 8 0 0 1 8-8h2M142 68h2a8 8 0 0 1 8 8v12M152 150v12a8 8 0 0 1-8 8h-2M38 170h-2a8 8 0 0 1-8-8v-12"
            stroke={colors.accent}
            strokeWidth={4}
          />
        </G>
      </Svg>
    </View>
  );
}

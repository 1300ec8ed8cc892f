import { G, Path, Svg, useTheme } from '../../ui';

/** The back of a bottle, with a viewfinder around its list. */
export function LabelDrawing() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={180} height={190} viewBox="0 0 180 190">
      <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M73 30V10a4 4 0 0 1 4-4h26a4 4 0 0 1 4 4v20z"
          fill={colors.primary}
          stroke={colors.primary}
        />
        <Path
          d="M76 30h28c4 12 30 10 30 34v106a14 14 0 0 1-14 14H60a14 14 0 0 1-14-14V64c0-24 26-22 30-34z"
          fill={colors.soft}
          stroke={colors.primary}
        />
        <Path d="M61 84h58v70H61z" fill={colors.card} stroke={colors.card} strokeWidth={12} />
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
  );
}

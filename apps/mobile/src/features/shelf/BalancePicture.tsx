import { TRAITS, type FindingCode, type Product, type ShelfReport, type Trait } from '@hair/core/shelf';
import { count } from '@hair/core/text';
import { Box, Card, G, Path, Row, Stack, Svg, Text, useTextScale, useTheme } from '../../ui';
import { OUTLINES } from '../../widgets/products/CategoryDrawing';

const TRAIT_NAMES: Record<Trait, string> = {
  moisture: 'Moisture',
  protein: 'Protein',
  hold: 'Hold',
  buildup: 'Buildup',
  clarifying: 'Clarifying',
};

const OUT_OF_BALANCE: Record<FindingCode, { trait: Trait; word: string }> = {
  protein_creep: { trait: 'protein', word: 'a lot' },
  no_hold: { trait: 'hold', word: 'missing' },
  no_clarifier: { trait: 'clarifying', word: 'missing' },
};

const PLACES = 8;
const PLACE_WIDTH = 26;
const WIDTH = PLACES * PLACE_WIDTH + 6;
const HEIGHT = 33;

interface PlankProps {
  products: readonly Product[];
  total: number;
  color: string;
  /** Draws the bottle that ought to be there. */
  wanting: boolean;
}

/** Her own bottles on a plank. Once they would not all fit, each stands for a share of the shelf. */
function Plank({ products, total, color, wanting }: PlankProps) {
  const standing = products.slice(
    0,
    Math.max(1, Math.round((products.length * PLACES) / Math.max(total, PLACES))),
  );
  return (
    <Box aria-hidden style={{ flexGrow: 1, flexBasis: 140, maxWidth: 300 }}>
      <Box style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <G fill="none" stroke={color} strokeWidth={1.3} strokeLinecap="round" strokeLinejoin="round">
            {standing.map(({ category }, place) => (
              <Path key={place} d={OUTLINES[category]} transform={`translate(${place * PLACE_WIDTH} 0)`} />
            ))}
            {wanting && <Path d={OUTLINES.other} strokeDasharray="1.5 3" />}
            <Path d={`M2 31.5H${WIDTH - 2}`} strokeWidth={3} opacity={0.4} />
          </G>
        </Svg>
      </Box>
    </Box>
  );
}

/** A cabinet with a plank for each thing that products bring. A product stands on every plank that it serves. */
export function BalancePicture({ report: { inUse, balance, findings } }: { report: ShelfReport<Product> }) {
  const { colors } = useTheme();
  const textScale = useTextScale();
  const remarks = findings.map(({ code }) => OUT_OF_BALANCE[code]);
  return (
    <Card hero>
      <Text variant="heading" level={2} color="onHero">
        {count(inUse.length, 'product')} in use
      </Text>
      {TRAITS.map((trait) => {
        const products = balance[trait];
        const remark = remarks.find((each) => each.trait === trait);
        const color = remark ? 'gold' : 'onHero';
        return (
          <Row key={trait} wrap spread gap={4}>
            <Stack accessible gap={0} style={{ minWidth: 108 * textScale }}>
              <Text variant="strong" color={color}>
                {TRAIT_NAMES[trait]}
              </Text>
              <Text variant="small" color={color}>
                {`${products.length} of ${inUse.length}${remark ? `, ${remark.word}` : ''}`}
              </Text>
            </Stack>
            <Plank
              products={products}
              total={inUse.length}
              color={colors[color]}
              wanting={remark !== undefined && products.length === 0}
            />
          </Row>
        );
      })}
    </Card>
  );
}

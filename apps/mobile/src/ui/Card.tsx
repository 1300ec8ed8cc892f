import ChevronRight from '@lucide/icons/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Box } from './Box';
import type { BoxProps } from './host';
import { Icon, type IconShape } from './Icon';
import { Divider, Stack } from './layout';
import { Press } from './Press';
import { Text } from './Text';
import { themed } from './theme';
import { radius, type Color } from './tokens';
import { useCramped } from './useTextScale';

interface SurfaceProps extends Pick<BoxProps, 'style' | 'children' | 'role' | 'aria-label' | 'testID'> {
  onPress?: () => unknown;
}

const Surface = ({ onPress, ...rest }: SurfaceProps) =>
  onPress ? <Press onPress={onPress} {...rest} /> : <Box {...rest} />;

export function Card({ hero, style, ...rest }: SurfaceProps & { hero?: boolean }) {
  const styles = useCardStyles();
  return <Surface style={[styles.card, hero && styles.hero, style]} {...rest} />;
}

/** Rows in one card, with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useCardStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

export interface RowWords {
  title: string;
  detail?: string;
}

export function RowText({ title, detail, color }: RowWords & { color?: Color }) {
  return (
    <Stack grow gap={0}>
      <Text variant="strong" color={color}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="small" color="quiet">
          {detail}
        </Text>
      )}
    </Stack>
  );
}

interface ListRowProps extends RowWords {
  icon?: IconShape;
  /** Takes the place of the arrow. */
  trailing?: ReactNode;
  danger?: boolean;
  onPress?: () => unknown;
}

/** A row for a `RowGroup` or a sheet. */
export function ListRow({ icon, trailing, danger, onPress, ...words }: ListRowProps) {
  const styles = useCardStyles();
  // Very large words need the whole width: the icon goes, and what trails them moves below.
  const cramped = useCramped();
  const stacked = cramped && Boolean(trailing);
  return (
    <Surface onPress={onPress} style={[styles.row, stacked && styles.wrap]}>
      {icon && !cramped && <Icon shape={icon} color={danger ? 'avoid' : 'primary'} />}
      <RowText {...words} color={danger ? 'avoid' : 'text'} />
      {stacked ? (
        <Box style={styles.below}>{trailing}</Box>
      ) : (
        (trailing ?? (onPress && <Icon shape={ChevronRight} color="quiet" />))
      )}
    </Surface>
  );
}

export const useCardStyles = themed(({ colors }) => ({
  card: {
    gap: 8,
    padding: 16,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.soft,
    backgroundColor: colors.card,
  },
  hero: { borderColor: colors.hero, backgroundColor: colors.hero },
  group: { gap: 0, paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 12 },
  wrap: { flexWrap: 'wrap' },
  below: { width: '100%', alignItems: 'flex-end' },
}));

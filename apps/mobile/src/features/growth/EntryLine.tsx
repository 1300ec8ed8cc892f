import { formatDay } from '@hair/core/calendar';
import { formatLength, POINT_NAMES, type GrowthEntry } from '@hair/core/growth';
import Ruler from '@lucide/icons/icons/ruler';
import { useProfile } from '../../services/records';
import { Box, Icon, radius, Row, Stack, Text, themed } from '../../ui';
import { Photo } from '../../widgets/photos';

/** An entry in a list. */
export function EntryLine({
  entry: { date, photoId, lengthCm, measured, point, trimmed, note },
}: {
  entry: GrowthEntry;
}) {
  const styles = useStyles();
  const { units } = useProfile();
  const facts = [
    lengthCm === null ? 'Photo only' : `${formatLength(lengthCm, units)} ${measured}`,
    point && POINT_NAMES[point],
    trimmed && 'Trim',
  ];
  return (
    <Row>
      {photoId === null ? (
        <Box style={styles.thumb}>
          <Icon shape={Ruler} color="primary" size={24} />
        </Box>
      ) : (
        <Photo id={photoId} size="thumb" label="Progress photo" style={styles.thumb} />
      )}
      <Stack grow gap={0}>
        <Text variant="strong">{formatDay(date)}</Text>
        <Text variant="label" color="accent">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {note !== '' && (
          <Text variant="small" color="quiet" numberOfLines={2}>
            {note}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

const useStyles = themed(({ colors }) => ({
  thumb: {
    width: 60,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.soft,
  },
}));

import { daysWorn, latestFirst } from '@hair/core/lookbook';
import { count } from '@hair/core/text';
import { useMemo } from 'react';
import { useNav } from '../../services/navigation';
import { useRecords } from '../../services/records';
import { useToday } from '../../services/time';
import {
  Badge,
  Box,
  Button,
  Card,
  EmptyState,
  ListScreen,
  radius,
  Row,
  Stack,
  Stars,
  Text,
  TextButton,
  themed,
  useCramped,
} from '../../ui';
import { Photo } from '../../widgets/photos';
import { styleDates } from './styleDates';
import { StyleDrawing } from './StyleDrawing';

export default function LookbookScreen() {
  const nav = useNav();
  const today = useToday();
  const { thumb } = useStyles();
  const Layout = useCramped() ? Stack : Row;
  const styles = useRecords('style');
  const items = useMemo(() => latestFirst(styles), [styles]);
  return (
    <ListScreen
      title="Lookbook"
      action={
        items.length > 0 && <TextButton label="Insights" onPress={() => nav.navigate('StyleInsights')} />
      }
      footer={<Button label="Log a style" onPress={() => nav.navigate('NewStyle')} />}
      items={items}
      empty={
        <EmptyState
          title="What are you wearing?"
          message="Log each style, from twist-outs to braids, and see which ones your hair keeps best."
        />
      }
      renderItem={(style) => (
        <Card onPress={() => nav.navigate('Style', { id: style.id })} style={{ padding: 12 }}>
          <Layout>
            {style.photoIds[0] === undefined ? (
              <Box style={thumb}>
                <StyleDrawing name={style.styleName} height={60} />
              </Box>
            ) : (
              <Photo id={style.photoIds[0]} size="thumb" label="Style photo" style={thumb} />
            )}
            <Stack gap={4} style={{ flexShrink: 1 }}>
              <Text variant="heading">{style.styleName}</Text>
              <Text variant="small" color="quiet">
                {styleDates(style, today)}
              </Text>
              <Row wrap gap={8}>
                <Text variant="label" color="accent">
                  {count(daysWorn(style, today), 'day')} worn
                </Text>
                {style.takedownDate === null && <Badge label="Still in" tone="good" />}
                {style.keepRating !== null && <Stars value={style.keepRating} />}
              </Row>
            </Stack>
          </Layout>
        </Card>
      )}
    />
  );
}

const useStyles = themed(({ colors }) => ({
  thumb: {
    width: 76,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.soft,
  },
}));

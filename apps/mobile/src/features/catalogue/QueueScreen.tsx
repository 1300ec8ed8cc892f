import { count } from '@hair/core/text';
import FlaskConical from '@lucide/icons/icons/flask-conical';
import Search from '@lucide/icons/icons/search';
import SpellCheck from '@lucide/icons/icons/spell-check';
import { useNav } from '../../services/navigation';
import { Button, EmptyState, ListScreen, Row, Section } from '../../ui';
import { OutOfDate } from '../../widgets/RemoteFailure';
import { NoItems } from './NoItems';
import { useQueue } from './queries';
import { QueueCard } from './QueueCard';

const PLACES = [
  { screen: 'CatalogueProducts', label: 'Products', icon: Search },
  { screen: 'CatalogueIngredients', label: 'Ingredients', icon: FlaskConical },
  { screen: 'UnrecognizedNames', label: 'Unrecognized names', icon: SpellCheck },
] as const;

export default function QueueScreen() {
  const nav = useNav();
  const { query, items, total, loadMore } = useQueue();
  return (
    <ListScreen
      wide
      title="Catalogue admin"
      subtitle="What you approve or correct here reaches every member."
      items={items}
      renderItem={(group) => <QueueCard group={group} />}
      onEndReached={loadMore}
      empty={
        <NoItems query={query}>
          <EmptyState
            title="The queue is clear"
            message="When a member scans a barcode that we don’t know, the product she enters waits here for you."
          >
            <Button variant="soft" label="Check again" onPress={query.refetch} />
          </EmptyState>
        </NoItems>
      }
    >
      <Row wrap gap={8}>
        {PLACES.map(({ screen, ...place }) => (
          <Button key={screen} size="small" variant="soft" {...place} onPress={() => nav.navigate(screen)} />
        ))}
      </Row>
      {items.length > 0 && (
        <Section title={`${count(total, 'product')} to review`}>
          {query.error && (
            <OutOfDate what="Editing the catalogue" error={query.error} onRetry={query.refetch} />
          )}
        </Section>
      )}
    </ListScreen>
  );
}

import { moderationRoutes } from '@hair/core/community';
import EyeOff from '@lucide/icons/icons/eye-off';
import PenOff from '@lucide/icons/icons/pen-off';
import ScrollText from '@lucide/icons/icons/scroll-text';
import { useNav } from '../../services/navigation';
import { Button, EmptyState, Row } from '../../ui';
import { PagedScreen } from '../../widgets/community/PagedScreen';
import { usePages } from '../../widgets/community/queries';
import { CaseCard } from './CaseCard';

const PLACES = [
  { screen: 'HiddenWriting', label: 'Hidden', icon: EyeOff },
  { screen: 'Suspensions', label: 'Suspended', icon: PenOff },
  { screen: 'ModerationLog', label: 'Log', icon: ScrollText },
] as const;

export default function QueueScreen() {
  const nav = useNav();
  return (
    <PagedScreen
      wide
      title="Moderation queue"
      subtitle="Hide what breaks the rules. Dismiss closes the reports as unfounded and lifts any hold."
      pages={usePages(moderationRoutes.queue)}
      renderItem={(item) => <CaseCard item={item} />}
      empty={
        <EmptyState
          title="The queue is clear"
          message="Posts and replies wait here when a member reports them, or they hold a blocked word."
        />
      }
    >
      <Row wrap gap={8}>
        {PLACES.map(({ screen, ...place }) => (
          <Button key={screen} size="small" variant="soft" {...place} onPress={() => nav.navigate(screen)} />
        ))}
      </Row>
    </PagedScreen>
  );
}

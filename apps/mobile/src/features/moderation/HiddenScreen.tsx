import { moderationRoutes } from '@hair/core/community';
import { EmptyState } from '../../ui';
import { PagedScreen } from '../../widgets/community/PagedScreen';
import { usePages } from '../../widgets/community/queries';
import { CaseCard } from './CaseCard';

export default function HiddenScreen() {
  return (
    <PagedScreen
      wide
      title="Hidden"
      subtitle="Only their authors and moderators can see these."
      pages={usePages(moderationRoutes.hidden)}
      renderItem={(item) => <CaseCard item={item} />}
      empty={
        <EmptyState
          title="Nothing is hidden"
          message="Whatever a moderator hides can be restored from here."
        />
      }
    />
  );
}

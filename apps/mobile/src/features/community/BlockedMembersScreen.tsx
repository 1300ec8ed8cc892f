import { communityRoutes, type Restriction } from '@hair/core/community';
import { EmptyState, useFeedback } from '../../ui';
import { PagedScreen } from '../../widgets/community/PagedScreen';
import { useChange, usePages } from '../../widgets/community/queries';
import { RestrictionCard } from '../../widgets/community/RestrictionCard';

export default function BlockedMembersScreen() {
  const change = useChange();
  const { toast } = useFeedback();

  async function unblock({ id, displayName }: Restriction) {
    await change(communityRoutes.unblock, { params: { id } });
    toast(`${displayName} is unblocked.`);
  }

  return (
    <PagedScreen
      title="Blocked members"
      subtitle="You don’t see each other’s posts and replies. We never tell a member that you blocked her."
      pages={usePages(communityRoutes.blocks)}
      renderItem={(block) => (
        <RestrictionCard restriction={block} action="Unblock" onEnd={() => unblock(block)} />
      )}
      empty={
        <EmptyState
          title="You haven’t blocked anyone"
          message="If you ever need to, open the options on one of her posts or replies."
        />
      }
    />
  );
}

import { moderationRoutes, type Restriction } from '@hair/core/community';
import { EmptyState, useFeedback } from '../../ui';
import { PagedScreen } from '../../widgets/community/PagedScreen';
import { useChange, usePages } from '../../widgets/community/queries';
import { RestrictionCard } from '../../widgets/community/RestrictionCard';

export default function SuspensionsScreen() {
  const change = useChange();
  const { toast } = useFeedback();

  async function lift({ id, displayName }: Restriction) {
    await change(moderationRoutes.lift, { params: { id } });
    toast(`${displayName} can write again.`);
  }

  return (
    <PagedScreen
      title="Suspended members"
      subtitle="They can read, but not post, reply or edit."
      pages={usePages(moderationRoutes.suspensions)}
      renderItem={(item) => <RestrictionCard restriction={item} action="Lift" onEnd={() => lift(item)} />}
      empty={
        <EmptyState
          title="Nobody is suspended"
          message="You can suspend a member from any of her posts or replies."
        />
      }
    />
  );
}

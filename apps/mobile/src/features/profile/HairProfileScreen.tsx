import { useNav } from '../../services/navigation';
import { useProfile } from '../../services/records';
import { ListRow, RowGroup, Screen } from '../../ui';
import { QUESTIONS } from './questions';

export default function HairProfileScreen() {
  const nav = useNav();
  const profile = useProfile();
  return (
    <Screen title="Your hair profile" subtitle="Change anything here and every verdict follows at once.">
      <RowGroup>
        {QUESTIONS.map(({ part, name, summary }) => (
          <ListRow
            key={part}
            title={name}
            detail={summary(profile)}
            onPress={() => nav.navigate('EditProfile', { part })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

import { templatesFor, type Routine } from '@hair/core/wash';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useNav } from '../../../services/navigation';
import { useProfile } from '../../../services/records';
import { Badge, Button, Card, Icon, ListScreen, Row, RowText, Section, Text } from '../../../ui';
import { useRoutines } from '../useRoutines';
import { describeRoutine } from '../words';

interface CardProps {
  routine: Routine;
  about: string;
  best?: boolean;
  onPress: () => void;
}

function RoutineCard({ routine, about, best, onPress }: CardProps) {
  return (
    <Card onPress={onPress}>
      <Row>
        <RowText title={routine.name} detail={describeRoutine(routine)} />
        <Icon shape={ChevronRight} color="quiet" />
      </Row>
      <Text variant="small" numberOfLines={4}>
        {about}
      </Text>
      {best && (
        <Row>
          <Badge tone="good" label="Best match for your hair" />
        </Row>
      )}
    </Card>
  );
}

export default function RoutinesScreen() {
  const nav = useNav();
  const { routines } = useRoutines();
  const templates = templatesFor(useProfile());
  const unused = templates.filter(({ routine }) => !routines.some(({ name }) => name === routine.name));

  return (
    <ListScreen
      title="Your routines"
      subtitle={
        routines.length === 0
          ? 'A routine is your wash day, step by step. Make one of these your own, or start from nothing.'
          : undefined
      }
      items={routines}
      renderItem={(routine) => (
        <RoutineCard
          routine={routine}
          about={routine.steps.map(({ title }) => title).join(', ')}
          onPress={() => nav.navigate('Routine', { id: routine.id })}
        />
      )}
      end={
        unused.length > 0 ? (
          <Section title="Start from a template">
            {unused.map(({ id, routine, why }) => (
              <RoutineCard
                key={id}
                routine={routine}
                about={why}
                best={id === templates[0]?.id}
                onPress={() => nav.navigate('NewRoutine', { template: id })}
              />
            ))}
          </Section>
        ) : undefined
      }
      footer={<Button label="New routine" onPress={() => nav.navigate('NewRoutine')} />}
    />
  );
}

import { formatAverage, productAverages, routineAverages } from '@hair/core/insights';
import { useMemo } from 'react';
import { useDiary } from '../../services/insights';
import { useNav } from '../../services/navigation';
import { useRecords } from '../../services/records';
import { ListScreen, TextButton } from '../../ui';
import { Missing } from '../../widgets/Missing';
import { RatedWashRow } from './RatedWashRow';
import { countRated } from './words';

export default function RatedWashesScreen({ id }: { id: string }) {
  const nav = useNav();
  const diary = useDiary();
  const routines = useRecords('routine');
  const product = useMemo(() => productAverages(diary).find((each) => each.id === id), [diary, id]);
  const subject = product ?? routineAverages(diary, routines).find((each) => each.id === id);
  if (!subject) return <Missing what="list of washes" />;

  const bottle = product?.bottles.at(-1);
  return (
    <ListScreen
      title={subject.name}
      subtitle={`Averages ${formatAverage(subject.washes)} over ${countRated(subject.washes)}. All your washes average ${formatAverage(diary)}.`}
      action={
        bottle && (
          <TextButton label="Open product" onPress={() => nav.navigate('Product', { id: bottle.id })} />
        )
      }
      items={[...subject.washes].reverse()}
      renderItem={(rated) => <RatedWashRow rated={rated} />}
    />
  );
}

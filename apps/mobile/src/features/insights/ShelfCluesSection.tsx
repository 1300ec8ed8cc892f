import { dislikeOf, isDisliked, nameAFew, type Clue, type ShelfClues } from '@hair/core/insights';
import { PROFILE_ID } from '@hair/core/profile';
import { count } from '@hair/core/text';
import Check from '@lucide/icons/icons/check';
import Eye from '@lucide/icons/icons/eye';
import Plus from '@lucide/icons/icons/plus';
import Sparkles from '@lucide/icons/icons/sparkles';
import { Fragment, type ReactNode } from 'react';
import { useAccount } from '../../services/account';
import { useProfile } from '../../services/records';
import {
  Card,
  Divider,
  Icon,
  Notice,
  Row,
  Section,
  Stack,
  TARGET,
  Text,
  TextButton,
  useFeedback,
} from '../../ui';

const MOST_NAMED = 3;

function whatIsMissing({ grails, letdowns }: ShelfClues): string {
  if (grails < 2)
    return 'Mark at least two holy grails that have ingredient lists, and we’ll look for what they share.';
  if (letdowns < 2)
    return 'Rate or retire the products that let you down, and we’ll hold them up to your holy grails.';
  return 'No ingredient sets your holy grails apart from the products that let you down. Keep rating as you try more.';
}

export function ShelfCluesSection({ clues }: { clues: ShelfClues }) {
  const { favorites, suspects } = clues;
  const grails = (clue: Clue) => `${clue.inGrails.length} of ${count(clues.grails, 'holy grail')}`;
  const letdowns = (clue: Clue) => `${clue.inLetdowns.length} of ${count(clues.letdowns, 'letdown')}`;

  return (
    <Section title="From your shelf">
      {favorites.length + suspects.length > 0 ? (
        <Text variant="small" color="quiet">
          Your holy grails beside your letdowns: the products you rated low or retired. These are clues, not
          proof.
        </Text>
      ) : (
        <Notice icon={Sparkles} title="No clues yet" message={whatIsMissing(clues)} />
      )}
      {favorites.length > 0 && (
        <ClueCard
          title="Your holy grails share"
          mark={<Icon shape={Sparkles} color="good" />}
          clues={favorites}
        >
          {(clue) => <Counts text={`In ${grails(clue)}, and ${letdowns(clue)}`} products={clue.inGrails} />}
        </ClueCard>
      )}
      {suspects.length > 0 && (
        <ClueCard title="Your letdowns share" mark={<Icon shape={Eye} color="caution" />} clues={suspects}>
          {(clue) => (
            <>
              <Counts text={`In ${letdowns(clue)}, and ${grails(clue)}`} products={clue.inLetdowns} />
              <Dislike clue={clue} />
            </>
          )}
        </ClueCard>
      )}
    </Section>
  );
}

interface CardProps {
  title: string;
  mark: ReactNode;
  clues: Clue[];
  children: (clue: Clue) => ReactNode;
}

function ClueCard({ title, mark, clues, children }: CardProps) {
  return (
    <Card role="group" aria-label={title} style={{ gap: 12 }}>
      <Row gap={8}>
        {mark}
        <Text variant="label" color="quiet" level={3}>
          {title}
        </Text>
      </Row>
      {clues.map((clue) => (
        <Fragment key={clue.id}>
          <Divider />
          <Stack gap={0}>
            <Text variant="strong">{clue.name}</Text>
            {children(clue)}
          </Stack>
        </Fragment>
      ))}
    </Card>
  );
}

function Counts({ text, products }: { text: string; products: Clue['inGrails'] }) {
  return (
    <>
      <Text variant="small">{text}</Text>
      <Text variant="small" color="quiet">
        {nameAFew(products, MOST_NAMED)}
      </Text>
    </>
  );
}

function Dislike({ clue }: { clue: Clue }) {
  const { records } = useAccount();
  const { toast } = useFeedback();
  const profile = useProfile();

  async function add() {
    const { name, change, undo } = dislikeOf(clue, profile);
    await records.update('profile', PROFILE_ID, change);
    toast(`Added ${name} to your dislikes`, {
      label: 'Undo',
      onPress: () =>
        records.update('profile', PROFILE_ID, undo(records.get('profile', PROFILE_ID) ?? profile)),
    });
  }

  return isDisliked(clue, profile) ? (
    <Row gap={4} style={{ minHeight: TARGET, marginBottom: -12 }}>
      <Icon shape={Check} color="good" size={16} />
      <Text variant="label" color="good">
        In your dislikes
      </Text>
    </Row>
  ) : (
    <TextButton
      label="Add to dislikes"
      aria-label={`Add to dislikes: ${clue.name}`}
      icon={Plus}
      style={{ alignSelf: 'flex-start', marginBottom: -12 }}
      onPress={add}
    />
  );
}

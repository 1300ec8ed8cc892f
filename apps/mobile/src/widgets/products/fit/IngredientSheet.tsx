import { itemName, type Flag } from '@hair/core/fit';
import { describeIngredient, TAG_NAMES } from '@hair/core/ingredients';
import type { LabelItem } from '@hair/core/labels';
import { PROFILE_ID, profileSchema } from '@hair/core/profile';
import { MAX_CORRECTED_LENGTH } from '@hair/core/shelf';
import { ordinal, searchable } from '@hair/core/text';
import { useAccount } from '../../../services/account';
import { useProfile } from '../../../services/records';
import { Badge, Notice, Row, RowGroup, Sheet, SwitchRow, Text, toggled } from '../../../ui';
import { CorrectItem, type Correcting } from './CorrectItem';

/** A listed ingredient is disliked under all its names. An unlisted one is watched for as it is printed. */
function Dislike({ item, flag }: { item: LabelItem; flag?: Flag }) {
  const { records } = useAccount();
  const profile = useProfile();
  const list = item.ingredient ? 'dislikedIngredientIds' : 'dislikedWords';
  const entry = item.ingredient?.id ?? item.text.toLowerCase();
  const listed = profile[list].includes(entry);

  if (flag && !listed) {
    return (
      <Notice tone="avoid" message={`${flag.reason} You can change that in your hair profile, under Me.`} />
    );
  }
  if (!profileSchema.shape[list].safeParse([entry]).success) return null;
  return (
    <RowGroup>
      <SwitchRow
        title="My hair dislikes this"
        detail="We’ll watch every label for it."
        value={listed}
        onChange={() => records.update('profile', PROFILE_ID, { [list]: toggled(profile[list], entry) })}
      />
    </RowGroup>
  );
}

function explain(item: LabelItem): string {
  if (item.ingredient) return describeIngredient(item.ingredient);
  return item.tags.length > 0
    ? `It isn’t in our list, but here is what its name looks like. ${describeIngredient(item)}`
    : 'We don’t recognize this one. It keeps its place on the label.';
}

interface Props extends Correcting {
  item: LabelItem;
  flags: readonly Flag[];
  onClose: () => void;
}

export function IngredientSheet({ item, flags, onClose, ...correcting }: Props) {
  const title = item.ingredient ? itemName(item) : 'Not in our list';
  const printed = searchable(item.text) === searchable(title) ? '' : `, as “${item.text}”`;
  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="small" color="quiet">
        {`${ordinal(item.position)} on the label${printed}`}
      </Text>
      <Text>{explain(item)}</Text>
      {item.tags.length > 0 && (
        <Row wrap gap={8}>
          {item.tags.map((tag) => (
            <Badge key={tag} label={TAG_NAMES[tag]} />
          ))}
        </Row>
      )}
      <Dislike item={item} flag={flags.find(({ code }) => code === 'disliked')} />
      {item.match !== 'exact' && item.text.length <= MAX_CORRECTED_LENGTH && (
        <CorrectItem item={item} onDone={onClose} {...correcting} />
      )}
    </Sheet>
  );
}

import { dayOf, formatMonth } from '@hair/core/calendar';
import { CURL_NAMES, JOURNEY_NAMES, POROSITY_NAMES } from '@hair/core/profile';
import Pencil from '@lucide/icons/icons/pencil';
import { useState } from 'react';
import { useMember } from '../../services/account';
import { useNav } from '../../services/navigation';
import { useProfile } from '../../services/records';
import { Button, Card, Row, Stack, Text, TextButton, useLargeText } from '../../ui';
import { CurlDrawing } from '../../widgets/CurlDrawing';
import { NameSheet } from './NameSheet';

/** The largest type in which her name is not broken across lines on a small phone. */
function sizeFor({ length }: string) {
  if (length <= 8) return 'display';
  return length <= 10 ? 'title' : 'heading';
}

export function ProfileCard() {
  const nav = useNav();
  const { displayName, createdAt } = useMember();
  const { curlPattern, porosity, journey } = useProfile();
  const [renaming, setRenaming] = useState(false);
  const largeText = useLargeText();
  return (
    <Card hero>
      <Row top>
        <Stack grow gap={0}>
          <Text variant="label" color="gold">
            {curlPattern} · {CURL_NAMES[curlPattern]}
          </Text>
          <Text variant={sizeFor(displayName)} color="onHero" level={1}>
            {displayName}
          </Text>
          <Text variant="small" color="onHero">
            {porosity !== 'unknown' && `${POROSITY_NAMES[porosity]} porosity · `}
            {JOURNEY_NAMES[journey]}
          </Text>
          <Text variant="small" color="onHero">
            Here since {formatMonth(dayOf(Date.parse(createdAt)))}
          </Text>
        </Stack>
        {!largeText && <CurlDrawing pattern={curlPattern} height={104} color="gold" />}
      </Row>
      <Row wrap style={{ marginTop: 4 }}>
        <Button grow variant="onHero" label="Hair profile" onPress={() => nav.navigate('HairProfile')} />
        <TextButton label="Edit name" icon={Pencil} color="onHero" onPress={() => setRenaming(true)} />
      </Row>
      {renaming && <NameSheet displayName={displayName} onClose={() => setRenaming(false)} />}
    </Card>
  );
}

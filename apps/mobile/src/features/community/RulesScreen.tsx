import { Row, Screen, Section, Text } from '../../ui';
import { ContactLink } from './Contact';
import { Rules } from './Rules';
import { useStanding } from './standing';

export default function RulesScreen() {
  const standing = useStanding();
  return (
    <Screen
      title="Community rules"
      subtitle="Other members see your display name and curl pattern, and nothing else about you."
    >
      <Rules />
      <Section title="Reach us">
        <Text color="quiet">
          For anything that a report can’t cover, or to ask about a moderator’s decision.
        </Text>
        <Row>
          {standing ? (
            <ContactLink email={standing.contactEmail} />
          ) : (
            <Text color="quiet">Our address shows here when you’re connected.</Text>
          )}
        </Row>
      </Section>
    </Screen>
  );
}

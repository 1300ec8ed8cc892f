import { CURL_NAMES, CURL_PATTERNS } from '@hair/core/profile';
import { StyleSheet } from 'react-native';
import { ChoiceCard, Row, Text, useTextScale } from '../../ui';
import { CurlDrawing } from '../../widgets/CurlDrawing';
import type { AnswerProps } from './answers';

export function CurlAnswer({ answers, onChange }: AnswerProps) {
  const minWidth = 88 * useTextScale();
  return (
    <Row role="radiogroup" aria-label="Curl pattern" wrap style={styles.grid}>
      {CURL_PATTERNS.map((curlPattern) => (
        <ChoiceCard
          key={curlPattern}
          selected={curlPattern === answers.curlPattern}
          onPress={() => onChange({ curlPattern })}
          style={[styles.card, { minWidth }]}
        >
          <CurlDrawing pattern={curlPattern} height={68} />
          <Text variant="heading" style={styles.pattern}>
            {curlPattern}
          </Text>
          <Text variant="small" color="quiet" center>
            {CURL_NAMES[curlPattern]}
          </Text>
        </ChoiceCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  card: { flexGrow: 1, flexBasis: '40%', alignItems: 'center', gap: 0, paddingHorizontal: 4 },
  pattern: { marginTop: 4 },
});

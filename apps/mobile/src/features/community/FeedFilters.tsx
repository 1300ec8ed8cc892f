import { MAX_SEARCH_LENGTH, TOPIC_NAMES, TOPICS, type FeedFilter } from '@hair/core/community';
import { CURL_PATTERNS } from '@hair/core/profile';
import { useEffect, useState } from 'react';
import { useProfile } from '../../services/records';
import { ChipChoice, SearchField } from '../../ui';

const TYPING_PAUSE_MS = 300;

const TOPIC_OPTIONS = [
  { value: undefined, label: 'All topics' },
  ...TOPICS.map((value) => ({ value, label: `${TOPIC_NAMES[value]}s` })),
];

interface Props {
  filter: FeedFilter;
  /** It must keep its identity between renders. */
  onChange: (changes: FeedFilter) => void;
}

export function FeedFilters({ filter, onChange }: Props) {
  const mine = useProfile().curlPattern;
  const [typed, setTyped] = useState(filter.search ?? '');
  const search = typed.trim() || undefined;

  useEffect(() => {
    if (search === filter.search) return;
    const timer = setTimeout(() => onChange({ search }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search, filter.search, onChange]);

  return (
    <>
      <SearchField label="Search posts" value={typed} onChangeText={setTyped} maxLength={MAX_SEARCH_LENGTH} />
      <ChipChoice
        scroll
        hideLabel
        label="Topic"
        options={TOPIC_OPTIONS}
        value={filter.topic}
        onChange={(topic) => onChange({ topic })}
      />
      <ChipChoice
        scroll
        hideLabel
        label="Curl pattern"
        options={[
          { value: undefined, label: 'All hair' },
          { value: mine, label: `Hair like mine · ${mine}` },
          ...CURL_PATTERNS.filter((value) => value !== mine).map((value) => ({ value, label: value })),
        ]}
        value={filter.curlPattern}
        onChange={(curlPattern) => onChange({ curlPattern })}
      />
    </>
  );
}

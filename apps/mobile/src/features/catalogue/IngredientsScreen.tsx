import { TAG_NAMES, type Ingredient } from '@hair/core/ingredients';
import { count } from '@hair/core/text';
import Plus from '@lucide/icons/icons/plus';
import { memo, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useService } from '../../services/account';
import { catalogueService } from '../../services/catalogue';
import { useNav } from '../../services/navigation';
import { useReader } from '../../services/reader';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  ListScreen,
  Loading,
  Row,
  RowText,
  SearchField,
  TextButton,
} from '../../ui';

const MOST_RESULTS = 50;

const IngredientCard = memo(function IngredientCard({ ingredient }: { ingredient: Ingredient }) {
  const nav = useNav();
  const { id, inciName, everydayName, aliases, tags } = ingredient;
  const detail = [everydayName, aliases.length > 0 && count(aliases.length, 'alias', 'aliases')];
  return (
    <Card onPress={() => nav.navigate('CatalogueIngredient', { id })}>
      <Row>
        <RowText title={inciName} detail={detail.filter(Boolean).join(' · ')} />
      </Row>
      {tags.length > 0 && (
        <Row wrap gap={8}>
          {tags.map((tag) => (
            <Badge key={tag} label={TAG_NAMES[tag]} />
          ))}
        </Row>
      )}
    </Card>
  );
});

export default function IngredientsScreen() {
  const nav = useNav();
  const reader = useReader();
  const catalogue = useService(catalogueService);
  const [search, setSearch] = useState('');
  const name = useDeferredValue(search.trim());
  const found = useMemo(() => reader?.search(name, MOST_RESULTS) ?? [], [reader, name]);

  // Ingredients are read from this device's copy, which should hold the other editors' latest work.
  useEffect(() => void catalogue.refresh({ force: true }), [catalogue]);

  const empty = name ? (
    <EmptyState title="No ingredient by that name" message="Check the spelling, or add it to the list.">
      <Button variant="soft" label="Add it" onPress={() => nav.navigate('CatalogueIngredient', { name })} />
    </EmptyState>
  ) : (
    <EmptyState
      title="Find an ingredient"
      message="Search by any of its names, then correct its aliases, tags and families."
    />
  );

  return (
    <ListScreen
      wide
      title="Ingredients"
      action={
        <TextButton icon={Plus} label="Add ingredient" onPress={() => nav.navigate('CatalogueIngredient')} />
      }
      items={found}
      renderItem={(ingredient) => <IngredientCard ingredient={ingredient} />}
      empty={reader ? empty : <Loading />}
    >
      <SearchField label="Search ingredients" value={search} onChangeText={setSearch} />
    </ListScreen>
  );
}

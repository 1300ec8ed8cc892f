import type { Saved } from '@hair/core/records';
import { isFromCatalogue, scanName, type Scan } from '@hair/core/shelf';
import Columns2 from '@lucide/icons/icons/columns-2';
import { useState } from 'react';
import { useAccount } from '../../services/account';
import { useLabels, type Labels } from '../../services/labels';
import { useNav } from '../../services/navigation';
import { useRecord } from '../../services/records';
import { ChipChoice, Later, Loading, Screen, TextButton } from '../../ui';
import { FromYourHistory } from '../../widgets/insights/FromYourHistory';
import { Missing } from '../../widgets/Missing';
import { Credit } from '../../widgets/products/Credit';
import { FitNotes } from '../../widgets/products/fit/FitNotes';
import { FlagCards } from '../../widgets/products/fit/FlagCards';
import { IngredientList } from '../../widgets/products/fit/IngredientList';
import { VerdictBanner } from '../../widgets/products/fit/VerdictBanner';
import { CATEGORY_OPTIONS } from '../../widgets/products/ProductFields';
import { brandAndCategory } from '../../widgets/products/ProductRow';
import { FormulaNotice } from './FormulaNotice';
import { OwnedNotice } from './OwnedNotice';
import { ResultActions } from './ResultActions';

export default function ResultScreen({ id }: { id: string }) {
  const scan = useRecord('scan', id);
  const labels = useLabels();
  if (!scan) return <Missing what="scan" />;
  return labels ? (
    <Result key={id} scan={scan} labels={labels} />
  ) : (
    <Screen title={scanName(scan)}>
      <Loading label="Reading the label" />
    </Screen>
  );
}

function Result({ scan, labels }: { scan: Saved<Scan>; labels: Labels }) {
  const nav = useNav();
  const { records } = useAccount();
  // Decided once, so that the chips do not vanish under her thumb.
  const [asksCategory] = useState(scan.name === '' || scan.category === 'other');
  const label = labels.label(scan);
  const fit = labels.fit(scan);
  const change = (changes: Partial<Scan>) => records.update('scan', scan.id, changes);
  const editList = () => nav.navigate('EditScan', { id: scan.id });

  return (
    <Screen
      title={scanName(scan)}
      subtitle={asksCategory ? scan.brand : brandAndCategory(scan)}
      action={
        <TextButton
          label="Compare"
          icon={Columns2}
          onPress={() => nav.navigate('CompareProducts', { first: scan.id })}
        />
      }
      footer={
        <Later>
          <ResultActions scan={scan} />
        </Later>
      }
    >
      <VerdictBanner fit={fit} />
      <Later>
        <OwnedNotice scan={scan} />
        <FlagCards label={label} fit={fit} />
        {isFromCatalogue(scan) && <FormulaNotice onReadBottle={editList} />}
        {fit.recognized > 0 && (
          <FitNotes label={label} category={scan.category}>
            {asksCategory && (
              <ChipChoice
                label="What kind of product is it?"
                hint="Our notes depend on whether it rinses out."
                options={CATEGORY_OPTIONS}
                value={scan.category}
                onChange={(category) => change({ category })}
              />
            )}
          </FitNotes>
        )}
        <FromYourHistory bottle={scan} labels={labels} />
        <IngredientList
          label={label}
          fit={fit}
          action={!isFromCatalogue(scan) && <TextButton label="Edit the text" onPress={editList} />}
          corrections={scan.corrections}
          onCorrect={(corrections) => change({ corrections })}
        />
        <Credit catalogIds={[scan.catalogId]} />
      </Later>
    </Screen>
  );
}

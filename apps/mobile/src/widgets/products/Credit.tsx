import { creditFor } from '@hair/core/catalogue';
import { Text } from '../../ui';

/** Goes under any products that may have come from the catalogue: their license asks for it. */
export function Credit({ catalogIds }: { catalogIds: readonly (string | null | undefined)[] }) {
  const credit = catalogIds.map(creditFor).find(Boolean);
  if (!credit) return null;
  return (
    <Text variant="small" color="quiet" center>
      {credit}
    </Text>
  );
}

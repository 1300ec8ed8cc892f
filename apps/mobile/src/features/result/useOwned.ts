import { findOwned, type Scan } from '@hair/core/shelf';
import { useMemo } from 'react';
import { useRecords } from '../../services/records';

/** The product on her shelf that a scan is of. Only the parts that need it ask, so shelving redraws no others. */
export function useOwned(scan: Scan) {
  const products = useRecords('product');
  return useMemo(() => findOwned(scan, products), [scan, products]);
}

import { sample } from '../support/samples';

export const product = (fields = {}) => sample('product', fields).data;
export const style = (fields = {}) => sample('style', fields).data;

export const stamp = (time: number) => time.toString(16).padStart(12, '0') + '00000000';

export const shelfOf = (device) =>
  device.records
    .observe('product')
    .get()
    .map(({ name }) => name)
    .sort();

export const shelve = (device, name: string) => device.records.create('product', product({ name }));

/** Resolves once an observable's value passes a test. */
export const until = (observable, holds) =>
  new Promise<void>((resolve) => {
    const look = () => holds(observable.get()) && resolve();
    observable.subscribe(look);
    look();
  });

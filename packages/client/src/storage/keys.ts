/** Where everything lives in the `LocalStore`. */
export const deviceKeys = {
  values: 'values/',
  /** Holds `current` and each account's `state`. */
  roster: 'roster/',
  /** The id of the account that the refresh token belongs to. */
  current: 'roster/current',
};

export const accountKeys = (id: string) => ({
  state: `roster/${id}/state`,
  records: `accounts/${id}/records/`,
  values: `accounts/${id}/values/`,
  collection: (name: string) => `accounts/${id}/collections/${encodeURIComponent(name)}/`,
  everything: [`roster/${id}/`, `accounts/${id}/`],
});
